import type { Loan, LoanSummary } from "@lending/core/api/loans.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import { summarizeSchedule } from "@lending/core/loan/quote.ts";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { paginateQuery, toPage } from "../../db/pagination.ts";
import type { OwnedRow } from "../../feature.ts";
import { readAccount } from "../ledger/read-account.ts";
import { loadIssuer } from "../offers/load-offers.ts";
import type { StoredLoan } from "./load-facts.ts";
import { loanProduct } from "./product.ts";
import { pairInstallments } from "./save-positions.ts";

export async function readLoan(context: Context, key: OwnedRow): Promise<Loan> {
  const state = await readAccount(context, loanProduct, key);
  const { account, facts, payments, position } = state;
  return {
    ...facts,
    status: position.status,
    outstanding: position.balance,
    payoff: position.payoff,
    totalDue: position.totalDue,
    totalPaid: position.totalPaid,
    closedOn: position.closedOn,
    installments: pairInstallments(state).map(({ stored, computed }) => ({ ...stored, ...computed })),
    payments,
    quote: summarizeSchedule(facts.installments, facts.monthlyEir),
    store: toLoanStore(facts),
    issuer: await loadIssuer(context.db, account.issuerId),
  };
}

export async function listLoans(
  db: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<LoanSummary>> {
  const query = db
    .selectFrom("loans")
    .innerJoin("accounts", "accounts.id", "loans.id")
    .innerJoin("ops.stores as store", "store.id", "loans.storeId")
    .selectAll("loans")
    .select(["accounts.balance as outstanding", "store.name as storeName", "store.city as storeCity"])
    .where("loans.userId", "=", userId);
  const loans = await paginateQuery(query, { time: "loans.createdAt", id: "loans.id" }, cursor).execute();
  return toPage(
    loans,
    ({ createdAt, id }) => ({ time: createdAt, id }),
    (loan) => ({ ...loan, store: toLoanStore(loan) }),
  );
}

function toLoanStore(loan: Pick<StoredLoan, "storeId" | "storeName" | "storeCity">): Loan["store"] {
  return { id: loan.storeId, name: loan.storeName, city: loan.storeCity };
}
