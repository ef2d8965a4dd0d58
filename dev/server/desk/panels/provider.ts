import { formatInstant } from "@lending/core/day-text.ts";
import { toManilaDay } from "@lending/core/day.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import type { Database } from "@lending/server/db/database.ts";
import { PRODUCT_NAMES } from "../format.ts";
import { type Button, MAX_ROW_COUNT, type Panel, type Row } from "../panel.ts";

const OUTCOME_BUTTONS: Button[] = [
  { label: "Paid now", action: "complete_payment", variant: "primary" },
  { label: "Failed", action: "fail_payment", variant: "danger" },
];

const LATE_CONFIRMATION_BUTTON: Button = { label: "Paid when started", action: "report_late_payment" };

export async function loadProviderPanel(db: Database, now: Date): Promise<Panel> {
  const payments = await db
    .selectFrom("repayments")
    .innerJoin("users", "users.id", "repayments.userId")
    .select(["providerRef", "fullName", "amount", "product", "repayments.createdAt"])
    .where("status", "=", "pending")
    .where("isRecordedByOperator", "=", false)
    .orderBy("repayments.id", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  const rows = payments.map(({ providerRef, fullName, amount, product, createdAt }): Row => ({
    id: `payment-${providerRef}`,
    title: fullName,
    details: [
      `${PRODUCT_NAMES[product]} · ${formatMoney(amount)} · ${providerRef}`,
      `Started ${formatInstant(createdAt, "en")}`,
    ],
    hiddenFields: { providerRef, paidAt: createdAt.toISOString() },
    buttons:
      toManilaDay(createdAt) < toManilaDay(now)
        ? [...OUTCOME_BUTTONS, LATE_CONFIRMATION_BUTTON]
        : OUTCOME_BUTTONS,
  }));
  return {
    id: "provider",
    title: "Payment provider",
    description: "Your answer reaches the server by the real webhook.",
    lists: [
      { emptyText: "No payment is pending. “Give no answer” on the payment page leaves one here.", rows },
    ],
  };
}
