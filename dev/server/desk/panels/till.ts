import { formatInstant } from "@lending/core/day-text.ts";
import { toManilaDay } from "@lending/core/day.ts";
import { formatAmount, formatMoney } from "@lending/core/money-text.ts";
import { subtractAmounts } from "@lending/core/money.ts";
import type { Database } from "@lending/server/db/database.ts";
import { PRODUCT_NAMES } from "../format.ts";
import { MAX_ROW_COUNT, type Panel, type Row } from "../panel.ts";

const CODE_ENTRY_ROW: Row = {
  id: "code-entry",
  title: "Enter a code",
  fields: [
    { name: "code", label: "Code", placeholder: "ABCD 2345" },
    { name: "price", label: "Price (₱)", placeholder: "The code's amount" },
  ],
  buttons: [
    { label: "Look up", action: "look_up_code", keepsFields: true },
    { label: "Confirm", action: "confirm_sale", variant: "primary" },
  ],
};

export async function loadTillPanel(db: Database, now: Date): Promise<Panel> {
  return {
    id: "till",
    title: "Till",
    description: "Calls the real /pos routes as a store that fits the code.",
    lists: [
      { rows: [CODE_ENTRY_ROW] },
      { title: "Live codes", emptyText: "No customer holds a code.", rows: await loadLiveCodeRows(db, now) },
      { title: "Sales to refund", emptyText: "No sale yet.", rows: await loadSaleRows(db, now) },
    ],
  };
}

async function loadLiveCodeRows(db: Database, now: Date): Promise<Row[]> {
  const codes = await db
    .selectFrom("purchaseCodes")
    .innerJoin("users", "users.id", "purchaseCodes.userId")
    .select(["code", "kind", "amount", "expiresAt", "fullName"])
    .where("status", "=", "issued")
    .where("expiresAt", ">", now)
    .orderBy("purchaseCodes.id", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  return codes.map(({ code, kind, amount, expiresAt, fullName }) => ({
    id: `code-${code}`,
    title: fullName,
    details: [
      `${code} · ${kind} · ${formatMoney(amount)}`,
      `Expires ${formatInstant(expiresAt, "en", toManilaDay(now))}`,
    ],
    hiddenFields: { code },
    buttons: [{ label: "Confirm", action: "confirm_sale", variant: "primary" }],
  }));
}

async function loadSaleRows(db: Database, now: Date): Promise<Row[]> {
  const sales = await db
    .selectFrom("posConfirmations as sales")
    .innerJoin("users", "users.id", "sales.userId")
    .innerJoin("ops.stores as stores", "stores.id", "sales.storeId")
    .selectAll("sales")
    .select(["fullName", "stores.name as storeName"])
    .whereRef("refunded", "<", "amount")
    .orderBy("sales.createdAt", "desc")
    .orderBy("sales.id", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  return sales.map((sale) => ({
    id: `sale-${sale.id}`,
    title: sale.fullName,
    status: sale.refunded > 0 ? "partly_refunded" : null,
    details: [
      `${formatMoney(sale.amount)} at ${sale.storeName}`,
      `${PRODUCT_NAMES[sale.product]} · ${formatInstant(sale.createdAt, "en", toManilaDay(now))}`,
    ],
    isCollapsed: true,
    hiddenFields: { storeId: sale.storeId, confirmationId: sale.id },
    fields: [
      {
        name: "amount",
        label: "Amount (₱)",
        value: formatAmount(subtractAmounts(sale.amount, sale.refunded)),
      },
    ],
    buttons: [{ label: "Refund", action: "refund_sale" }],
  }));
}
