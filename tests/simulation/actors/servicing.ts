// What the operator does to single accounts.
import { DAY_MS, HOUR_MS, toManilaDay } from "@lending/core/day.ts";
import { getDayStartMs, toDayNumber } from "../model/arithmetic.ts";
import type { Account, CreditLine, Loan, Payment } from "../model/records.ts";
import { getToday, type Simulation } from "../simulation.ts";
import { callOpsFunction, drawRate, runOperatorSql, toPesoText, waitForOperator } from "./operator.ts";

/** The customer pays at a counter now, and the operator records it later. */
export async function recordCounterPayment(simulation: Simulation, account: Account, amount: number) {
  const paidAtMs = simulation.timeline.getTime();
  await waitForOperator(simulation, HOUR_MS, 10 * DAY_MS);
  const repaymentId = await callOpsFunction(simulation, "record_payment($1, $2, $3, $4)", [
    account.id,
    toPesoText(amount),
    toManilaDay(new Date(paidAtMs)),
    `COUNTER-${paidAtMs}`,
  ]);
  const endOfDayMs = getDayStartMs(toDayNumber(paidAtMs) + 1) - 1;
  const effectiveAtMs = Math.min(endOfDayMs, simulation.timeline.getTime());
  account.payments.push({ repaymentId, amount, paidAtMs, effectiveAtMs, isReported: true });
}

export async function reversePayment(simulation: Simulation, account: Account, payment: Payment) {
  await waitForOperator(simulation, DAY_MS, 120 * DAY_MS);
  const payouts = await runOperatorSql(simulation, "select from ops.payout_queue where user_id = $1", [
    account.customer.id,
  ]);
  if (!payment.isReported || payouts.length > 0) return;
  await callOpsFunction(simulation, "reverse_payment($1, 'Charged back')", [payment.repaymentId]);
  payment.isReversed = true;
}

export async function waivePenalty(simulation: Simulation, loan: Loan) {
  await waitForOperator(simulation, 60 * DAY_MS, 300 * DAY_MS);
  const installments = await runOperatorSql(
    simulation,
    "select seq from ops.installments where loan_id = $1 and penalty > 0 order by seq",
    [loan.id],
  );
  if (installments.length === 0) return;
  const { seq } = simulation.random.drawItem(installments);
  await callOpsFunction(simulation, "waive_penalty($1, $2, 'Typhoon relief')", [loan.id, seq]);
  loan.waivedSeqs.push(seq);
}

export async function writeOffLoan(simulation: Simulation, loan: Loan) {
  await waitForOperator(simulation, 45 * DAY_MS, 180 * DAY_MS);
  const overdueRows = await runOperatorSql(
    simulation,
    "select from ops.installments where loan_id = $1 and loan_status = 'overdue'",
    [loan.id],
  );
  if (overdueRows.length === 0) return;
  await callOpsFunction(simulation, "write_off_loan($1, 'No contact')", [loan.id]);
  loan.writtenOffDay = getToday(simulation);
}

export function drawCreditLimit({ random }: Simulation) {
  return random.drawItem([2_000_00, 20_000_00, 75_000_50, 250_000_00]);
}

export async function changeCreditTerms(simulation: Simulation, line: CreditLine) {
  await waitForOperator(simulation, DAY_MS, 60 * DAY_MS);
  if (line.isClosed) return;
  const limit = drawCreditLimit(simulation);
  const monthlyRate = drawRate(simulation, 0.03);
  await callOpsFunction(simulation, "set_credit_terms($1, $2, $3)", [
    line.id,
    toPesoText(limit),
    monthlyRate,
  ]);
  line.limit = limit;
  line.rateChanges.push({ day: getToday(simulation), monthlyRate });
}

export async function freezeLineTemporarily(simulation: Simulation, line: CreditLine) {
  for (const isFrozen of [true, false]) {
    await waitForOperator(simulation, 10 * DAY_MS, 60 * DAY_MS);
    if (line.isClosed) return;
    await callOpsFunction(simulation, isFrozen ? "freeze_credit_line($1)" : "unfreeze_credit_line($1)", [
      line.id,
    ]);
    line.isFrozenByOperator = isFrozen;
  }
}
