import { formatDay } from "@lending/core/day-text.ts";
import { formatAmount, formatLimit, formatMoney } from "@lending/core/money-text.ts";
import type { Database } from "@lending/server/db/database.ts";
import type { NotNull } from "kysely";
import { formatPesos, PRODUCT_NAMES } from "../format.ts";
import { type Field, MAX_ROW_COUNT, type Panel, type Row } from "../panel.ts";

const REASON_FIELD: Field = { name: "note", label: "Reason" };

export async function loadServicingPanel(db: Database): Promise<Panel> {
  return {
    id: "servicing",
    title: "Servicing",
    description: "Open a row to change an account as the operator.",
    lists: [
      { title: "Credit lines", emptyText: "No credit line is open.", rows: await loadLineRows(db) },
      { title: "Loans", emptyText: "No loan is running.", rows: await loadLoanRows(db) },
      {
        title: "Penalties",
        emptyText: "No late installment has a penalty.",
        rows: await loadPenaltyRows(db),
      },
    ],
  };
}

async function loadLineRows(db: Database): Promise<Row[]> {
  const lines = await db
    .selectFrom("creditLines")
    .innerJoin("users", "users.id", "creditLines.userId")
    .selectAll("creditLines")
    .select("fullName")
    .where("closedAt", "is", null)
    .orderBy("creditLines.id", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  return lines.map((line) => ({
    id: `line-${line.id}`,
    title: line.fullName,
    status: line.status,
    details: [
      `${formatMoney(line.used)} used of ${formatLimit(line.creditLimit)} · statement day ${line.statementDay}`,
    ],
    isCollapsed: true,
    hiddenFields: { id: line.id },
    fields: [
      { name: "creditLimit", label: "Limit (₱)", value: formatAmount(line.creditLimit) },
      { name: "monthlyRate", label: "Monthly rate", value: line.monthlyRate },
    ],
    buttons: [
      { label: "Set terms", action: "set_credit_terms" },
      line.isFrozenByOperator
        ? { label: "Unfreeze", action: "unfreeze_credit_line" }
        : { label: "Freeze", action: "freeze_credit_line", variant: "danger" },
    ],
  }));
}

async function loadLoanRows(db: Database): Promise<Row[]> {
  const loans = await db
    .selectFrom("loans")
    .innerJoin("accounts", "accounts.id", "loans.id")
    .innerJoin("users", "users.id", "loans.userId")
    .select(["loans.id", "fullName", "type", "status", "balance"])
    .where("status", "in", ["active", "overdue"])
    .orderBy("loans.id", "desc")
    .limit(MAX_ROW_COUNT)
    .execute();
  return loans.map(({ id, fullName, type, status, balance }) => ({
    id: `loan-${id}`,
    title: fullName,
    status,
    details: [`${PRODUCT_NAMES[type]} · ${formatMoney(balance)} outstanding`],
    isCollapsed: true,
    hiddenFields: { loanId: id },
    fields: [REASON_FIELD],
    buttons: [{ label: "Write off", action: "write_off_loan", variant: "danger" }],
  }));
}

async function loadPenaltyRows(db: Database): Promise<Row[]> {
  const installments = await db
    .selectFrom("ops.installments")
    .innerJoin("users", "users.id", "userId")
    .select(["loanId", "seq", "fullName", "penalty", "dueDate"])
    .where("status", "=", "late")
    .where("penalty", ">", "0")
    .orderBy("dueDate", "desc")
    .orderBy("loanId")
    .limit(MAX_ROW_COUNT)
    .$narrowType<{ dueDate: NotNull }>()
    .execute();
  return installments.map(({ loanId, seq, fullName, penalty, dueDate }) => ({
    id: `penalty-${loanId}-${seq}`,
    title: fullName,
    status: "late",
    details: [`${formatPesos(penalty)} on installment ${seq}, due ${formatDay(dueDate, "en")}`],
    isCollapsed: true,
    hiddenFields: { loanId, seq: String(seq) },
    fields: [REASON_FIELD],
    buttons: [{ label: "Waive", action: "waive_penalty" }],
  }));
}
