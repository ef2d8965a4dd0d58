import type { Day } from "@lending/core/day.ts";
import { toCentavos } from "@lending/core/money.ts";
import { type Selectable, sql } from "kysely";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { Installments, InstallmentStatus, Loans } from "../../db/schema.generated.ts";

/** A loan's facts, together with its stored position. */
export interface StoredLoan extends Selectable<Loans> {
  storeName: string;
  storeCity: string;
  installments: Selectable<Installments>[];
}

type InstallmentFields = [
  string,
  string,
  Day,
  string,
  string,
  string,
  string,
  string,
  InstallmentStatus,
  Day?,
];

/** A line for each installment. pg's cost is per value, and as rows or JSON these were most of the cost of a load. */
const scheduleText = sql<string>`array_to_string(array(
  select concat_ws(' ', id, seq, due_date, principal, interest, amount_due, penalty, amount_paid, status, paid_on)
  from installments where loan_id = loans.id order by seq
), '\n')`;

export async function loadFacts(db: Database, loanIds: string[]): Promise<Map<string, StoredLoan>> {
  const loans = await db
    .selectFrom("loans")
    .innerJoin("ops.stores as store", "store.id", "loans.storeId")
    .selectAll("loans")
    .select(["store.name as storeName", "store.city as storeCity", scheduleText.as("installments")])
    .where(isAnyOf("loans.id", loanIds))
    .execute();
  return new Map(
    loans.map((loan) => {
      const installments = loan.installments.split("\n").map((line) => parseInstallment(loan.id, line));
      return [loan.id, { ...loan, installments }];
    }),
  );
}

function parseInstallment(loanId: string, line: string): Selectable<Installments> {
  const [id, seq, dueDate, principal, interest, amountDue, penalty, amountPaid, status, paidOn = null] =
    line.split(" ") as InstallmentFields;
  return {
    id,
    loanId,
    seq: Number(seq),
    dueDate,
    principal: toCentavos(Number(principal)),
    interest: toCentavos(Number(interest)),
    amountDue: toCentavos(Number(amountDue)),
    penalty: toCentavos(Number(penalty)),
    amountPaid: toCentavos(Number(amountPaid)),
    status,
    paidOn,
  };
}
