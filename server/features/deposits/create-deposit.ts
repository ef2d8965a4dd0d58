import {
  checkDepositAmount,
  type DepositTerms,
  getEarlyWithdrawalRate,
} from "@lending/core/deposit/terms.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { RefusalError, throwIfRefused } from "../../refusal-error.ts";
import { assertInPhilippines, assertVerified } from "../customers/eligibility.ts";
import { openAccount } from "../ledger/open-account.ts";
import { loadOffer } from "../offers/load-offers.ts";
import { checkDepositRate } from "./check-rate.ts";
import { insertDepositApplication } from "./deposit-application.ts";
import { loadUnfundedDeposits } from "./read-deposit.ts";

export async function createDeposit(tx: Transaction, key: OwnedRow, terms: DepositTerms): Promise<void> {
  throwIfRefused(checkDepositAmount(terms.principal));
  await assertVerified(tx, key.userId);
  await assertInPhilippines(tx, key.userId);
  const offer = await loadOffer(tx.db, "deposit");
  throwIfRefused(checkDepositRate(offer, terms));
  const [unfunded] = await loadUnfundedDeposits(tx.db, key.userId);
  if (unfunded) throw new RefusalError({ code: "application_already_open", applicationId: unfunded.id }, 409);

  const deposit = {
    ...key,
    ...terms,
    earlyWithdrawalRate: getEarlyWithdrawalRate(offer.earlyWithdrawalRate, terms.annualRate),
    createdAt: tx.now,
  };
  await openAccount(tx, { ...key, issuerId: offer.issuer.id, kind: "deposit" }, async () => {
    await tx.db.insertInto("timeDeposits").values(deposit).execute();
    await insertDepositApplication(tx, deposit, offer.issuer.id);
  });
}
