import type { UserUpdate } from "@lending/core/api/customers.ts";
import { NOTIFICATION_KINDS } from "@lending/core/profile.ts";
import type { Transaction } from "../../db/transaction.ts";
import { createFieldError } from "../../refusal-error.ts";
import { type AddressNames, findAddressNames } from "../addresses/psgc.ts";
import { lockCustomers } from "./lock-customers.ts";
import { readUser } from "./read-user.ts";

/** Changes only the fields that `update` contains. */
export async function updateUser(tx: Transaction, userId: string, update: UserUpdate): Promise<void> {
  const { notificationSettings, ...fields } = update;
  await lockCustomers(tx, [userId]);
  const user = await readUser(tx.db, userId);
  if (!user.address) assertWholeAddress(update);
  const addressNames = fields.barangayCode === undefined ? {} : getAddressNames(fields.barangayCode);
  const settings = { ...user.notificationSettings, ...notificationSettings };
  const mutedNotificationKinds = NOTIFICATION_KINDS.filter((kind) => !settings[kind]);
  await tx.db
    .updateTable("users")
    .set({ ...fields, ...addressNames, mutedNotificationKinds })
    .where("id", "=", userId)
    .execute();
}

function assertWholeAddress({ barangayCode, street }: UserUpdate): void {
  if (barangayCode && !street) throw createFieldError("street", "Required with the first barangayCode");
  if (street && !barangayCode) throw createFieldError("barangayCode", "Required with the first street");
}

function getAddressNames(barangayCode: string): AddressNames {
  const addressNames = findAddressNames(barangayCode);
  if (!addressNames) throw createFieldError("barangayCode", "Expected the PSGC code of a barangay");
  return addressNames;
}
