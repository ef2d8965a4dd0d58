import type { Centavos } from "@lending/core/money.ts";
import type { Rate } from "@lending/core/rate.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { RefusalError } from "../../refusal-error.ts";
import { openAccount } from "../ledger/open-account.ts";
import { awardRaffleEntries } from "../raffle/award-entries.ts";
import { findOpenLineId } from "./find-line.ts";

interface NewCreditLine extends OwnedRow {
  issuerId: string;
  limit: Centavos;
  monthlyRate: Rate;
  statementDay: number;
}

/** The caller holds the customer's lock. */
export async function assertNoOpenCreditLine(tx: Transaction, userId: string): Promise<void> {
  if (await findOpenLineId(tx.db, userId)) throw new RefusalError({ code: "line_already_open" }, 409);
}

export async function openCreditLine(tx: Transaction, line: NewCreditLine): Promise<void> {
  const { id, userId, issuerId, limit: creditLimit, monthlyRate, statementDay } = line;
  await openAccount(tx, { id, userId, issuerId, kind: "credit_line" }, () =>
    tx.db
      .insertInto("creditLines")
      .values({
        id,
        userId,
        creditLimit,
        statementDay,
        monthlyRate,
        openingRate: monthlyRate,
        openedAt: tx.now,
      })
      .execute(),
  );
  await awardRaffleEntries(tx, [{ userId, reason: "new_product", sourceId: id, earnedAt: tx.now }]);
}
