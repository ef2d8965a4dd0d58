import type { Database } from "@lending/server/db/database.ts";
import type { OpsApplicationQueue } from "@lending/server/db/schema.generated.ts";
import type { Selectable } from "kysely";
import { formatLocalPhone, formatPesos } from "../format.ts";
import { type Field, MAX_ROW_COUNT, type Panel, type Row } from "../panel.ts";
import { loadRaffleRows } from "./raffle.ts";

const REJECTION_NOTE_FIELD: Field = { name: "note", label: "Note, if you reject" };

const CREDIT_FIELDS: Field[] = [
  { name: "creditLimit", label: "Limit (₱)", value: "20,000" },
  { name: "statementDay", label: "Statement day", placeholder: "Today's" },
];

export async function loadOperatorPanel(db: Database): Promise<Panel> {
  return {
    id: "operator",
    title: "Operator",
    description: "Each button calls the operator's own SQL. Rates are fractions: 0.025 is 2.5%.",
    lists: [
      { title: "KYC", emptyText: "No one is waiting for review.", rows: await loadKycRows(db) },
      { title: "Applications", emptyText: "No application is waiting.", rows: await loadApplicationRows(db) },
      { title: "Payouts", emptyText: "No payout is requested.", rows: await loadPayoutRows(db) },
      { title: "Raffle", rows: await loadRaffleRows(db) },
    ],
  };
}

async function loadKycRows(db: Database): Promise<Row[]> {
  const queue = await db
    .selectFrom("ops.kycQueue")
    .selectAll()
    .orderBy("submittedAt", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  return queue.map((customer) => ({
    id: `kyc-${customer.userId}`,
    title: customer.fullName,
    status: "pending",
    details: [
      `${formatLocalPhone(customer.phone)} · born ${customer.birthDate} · earns ${formatPesos(customer.monthlyIncome)} a month`,
      customer.address ?? "",
    ],
    hiddenFields: { userId: customer.userId },
    fields: [REJECTION_NOTE_FIELD],
    buttons: [
      { label: "Verify", action: "verify_kyc", variant: "primary" },
      { label: "Reject", action: "reject_kyc", variant: "danger" },
    ],
  }));
}

async function loadApplicationRows(db: Database): Promise<Row[]> {
  const queue = await db
    .selectFrom("ops.applicationQueue")
    .selectAll()
    .orderBy("createdAt", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  return queue.map((application) => ({
    id: `application-${application.id}`,
    title: application.fullName,
    status: "submitted",
    details: [
      describeApplication(application),
      `KYC ${application.kycStatus} · earns ${formatPesos(application.monthlyIncome)} · owes ${formatPesos(application.owed)} · overdue ${formatPesos(application.overdue)}`,
    ],
    hiddenFields: { id: application.id },
    fields: [
      { name: "monthlyRate", label: "Monthly rate", value: application.monthlyRate },
      ...(application.product === "credit" ? CREDIT_FIELDS : []),
      REJECTION_NOTE_FIELD,
    ],
    buttons: [
      { label: "Approve", action: "approve_application", variant: "primary" },
      { label: "Reject", action: "reject_application", variant: "danger" },
    ],
  }));
}

function describeApplication(application: Selectable<OpsApplicationQueue>): string {
  const { product, store, amount, downPayment, termMonths, monthlyPayment } = application;
  if (product === "credit") return "Credit line";
  const loan = product === "moto" ? "Motorcycle loan" : `Product loan at ${store}`;
  return `${loan} · ${formatPesos(amount)} with ${formatPesos(downPayment)} down · ${termMonths} × ${formatPesos(monthlyPayment)}`;
}

async function loadPayoutRows(db: Database): Promise<Row[]> {
  const queue = await db
    .selectFrom("ops.payoutQueue")
    .selectAll()
    .orderBy("requestedAt", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  return queue.map(({ id, accountName, amount, institution, accountNumber }) => ({
    id: `payout-${id}`,
    title: accountName,
    status: "requested",
    details: [
      `${formatPesos(amount)} to ${institution ? `${institution} ${accountNumber}` : "a deleted customer"}`,
    ],
    hiddenFields: { id, amount },
    fields: [
      { name: "reference", label: "Transfer reference", value: "DEMO-TRANSFER" },
      { name: "note", label: "Note, if you decline" },
    ],
    buttons: [
      { label: "Record as paid", action: "record_payout", variant: "primary" },
      { label: "Decline", action: "decline_payout", variant: "danger" },
    ],
  }));
}
