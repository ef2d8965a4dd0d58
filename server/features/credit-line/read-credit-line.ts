import type { CreditLine } from "@lending/core/api/credit-line.ts";
import { getMonth } from "@lending/core/day.ts";
import type { Context } from "../../context.ts";
import { readAccount } from "../ledger/read-account.ts";
import { loadIssuer, loadSettings } from "../offers/load-offers.ts";
import { loadEarnedCashback } from "./cashback-months.ts";
import { type LineSelector, loadLineKey } from "./find-line.ts";
import { creditLineProduct } from "./product.ts";

export async function readCreditLine(context: Context, selector: LineSelector): Promise<CreditLine> {
  const { db } = context;
  const line = await loadLineKey(db, selector);
  const { account, facts, position, day } = await readAccount(context, creditLineProduct, line);
  const { cashbackRate } = await loadSettings(db);
  return {
    ...position,
    ...line,
    used: position.balance,
    statementDay: facts.statementDay,
    statementDate: position.lineBalance.periodEnd,
    dueDate: facts.statements.find(({ status }) => status !== "paid")?.dueDate ?? null,
    latestStatement: facts.statements.at(-1) ?? null,
    monthlyRate: position.lineBalance.monthlyRate,
    cashbackRate,
    cashbackThisMonth: await loadEarnedCashback(db, line.userId, getMonth(day)),
    issuer: await loadIssuer(db, account.issuerId),
  };
}
