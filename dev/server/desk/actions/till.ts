import type { Confirmation, Lookup } from "@lending/core/api/pos.ts";
import { createTextSchema, idSchema } from "@lending/core/api/schemas.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import { normalizePurchaseCode } from "@lending/core/purchase-code.ts";
import type { Database } from "@lending/server/db/database.ts";
import { sql } from "kysely";
import { z } from "zod";
import { findDemoStoreId } from "../../demo/stores.ts";
import { addAction, postToRoute } from "../action.ts";
import type { DeskServer } from "../desk-server.ts";
import { amountTextSchema } from "../field-schemas.ts";
import { PRODUCT_NAMES } from "../format.ts";

const lookupSchema = z.object({
  code: z.string("Expected the code that the app shows").pipe(createTextSchema(32)),
});
const saleSchema = lookupSchema.extend({ price: amountTextSchema.optional() });
const refundSchema = z.object({ storeId: idSchema, confirmationId: idSchema, amount: amountTextSchema });

export function addTillActions(server: DeskServer): void {
  const { http, context } = server;

  addAction(http, "look_up_code", lookupSchema, async ({ code }) => {
    const storeId = await chooseStoreId(context.db, code);
    return describeLookup(await postAsStore<Lookup>(server, storeId, "/pos/lookups", { code }));
  });

  addAction(http, "confirm_sale", saleSchema, async ({ code, price }) => {
    const storeId = await chooseStoreId(context.db, code);
    const amount = price ?? (await postAsStore<Lookup>(server, storeId, "/pos/lookups", { code })).amount;
    const { product } = await postAsStore<Confirmation>(server, storeId, "/pos/confirmations", {
      code,
      amount,
    });
    return `${PRODUCT_NAMES[product]}: the sale of ${formatMoney(amount)} is confirmed.`;
  });

  addAction(http, "refund_sale", refundSchema, async ({ storeId, ...refund }) => {
    await postAsStore(server, storeId, "/pos/refunds", refund);
    return `Refunded ${formatMoney(refund.amount)}.`;
  });
}

/** The store that the customer chose, a dealer for a motorcycle loan, and otherwise one that accepts credit. */
async function chooseStoreId(db: Database, code: string): Promise<string> {
  const application = await db
    .selectFrom("purchaseCodes")
    .innerJoin("applications", "applications.id", "purchaseCodes.subjectId")
    .select(["product", "storeId"])
    .where("code", "=", normalizePurchaseCode(code))
    .executeTakeFirst();
  return (
    application?.storeId ?? findDemoStoreId(db, application?.product === "moto" ? "motorcycle" : "groceries")
  );
}

/** Issues a new key each time, because the database keeps only a key's hash. */
async function postAsStore<Response>(
  { http, context }: DeskServer,
  storeId: string,
  url: string,
  body: object,
): Promise<Response> {
  const { storeKey } = await context.db
    .selectNoFrom(sql<string>`ops.issue_store_key(${storeId})`.as("storeKey"))
    .executeTakeFirstOrThrow();
  return postToRoute(http, url, body, { authorization: `Bearer ${storeKey}` });
}

function describeLookup({ kind, customerName, amount, downPayment }: Lookup): string {
  if (kind === "credit") return `${customerName} can spend up to ${formatMoney(amount)} on credit.`;
  return `${customerName} has a loan for a price of ${formatMoney(amount)}. Collect ${formatMoney(downPayment)} down.`;
}
