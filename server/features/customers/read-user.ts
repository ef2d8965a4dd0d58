import type { Address, User } from "@lending/core/api/customers.ts";
import type { Selectable } from "kysely";
import type { Database } from "../../db/database.ts";
import type { Users } from "../../db/schema.generated.ts";
import { createUnauthorizedError } from "../../refusal-error.ts";
import { getCityCode, getRegionCode } from "../addresses/psgc.ts";

export async function readUser(db: Database, userId: string): Promise<User> {
  const row = await db
    .selectFrom("users")
    .leftJoin("kycDocuments", (join) => join.onRef("userId", "=", "users.id").on("isLatest", "=", true))
    .selectAll("users")
    .select(["idType", "reviewNote"])
    .where("users.id", "=", userId)
    .where("deletedAt", "is", null)
    .$narrowType<{ phone: string }>()
    .executeTakeFirstOrThrow(createUnauthorizedError);
  return {
    id: row.id,
    phone: row.phone,
    fullName: row.fullName,
    birthDate: row.birthDate,
    address: toAddress(row),
    employment: row.employment,
    monthlyIncome: row.monthlyIncome,
    idType: row.idType,
    kycStatus: row.kycStatus,
    reviewNote: row.kycStatus === "rejected" ? row.reviewNote : null,
    isLocationBlocked: row.isLocationBlocked,
    language: row.language,
    notificationSettings: toNotificationSettings(row.mutedNotificationKinds),
    createdAt: row.createdAt.toISOString(),
  };
}

function toAddress({
  barangayCode,
  barangay,
  city,
  province,
  region,
  street,
}: Selectable<Users>): Address | null {
  if (!barangayCode || !barangay || !city || !region || !street) return null;
  const codes = {
    regionCode: getRegionCode(barangayCode),
    cityCode: getCityCode(barangayCode),
    barangayCode,
  };
  return { ...codes, region, province, city, barangay, street };
}

function toNotificationSettings(mutedKinds: string[]): User["notificationSettings"] {
  return {
    installment_due: !mutedKinds.includes("installment_due"),
    payment_result: !mutedKinds.includes("payment_result"),
    application_decision: !mutedKinds.includes("application_decision"),
    raffle_entry: !mutedKinds.includes("raffle_entry"),
    account_update: !mutedKinds.includes("account_update"),
  };
}
