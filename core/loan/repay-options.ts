import { type Centavos, sumAmounts } from "../money.ts";
import { checkPaymentAmount, type PaymentAmountRefusal } from "../payment.ts";
import type { LoanPosition } from "./position.ts";

interface RepayOption {
  amount: Centavos;
  closesLoan: boolean;
}

export interface LoanRepayOptions {
  /** The installment to name in the repayment request, whichever amount is chosen. */
  targetId: string;
  /** Covers installments `firstSeq` to `lastSeq`, because earlier ones are always paid first. */
  installment: RepayOption & { firstSeq: number; lastSeq: number };
  /** Null when no installment is `due` or `late`. */
  totalDue: RepayOption | null;
  payoff: RepayOption & { interestSaved: Centavos };
}

/** The amounts to propose for `installmentId`, or for the oldest unpaid installment. Null when nothing is owed. */
export function getLoanRepayOptions(position: LoanPosition, installmentId?: string): LoanRepayOptions | null {
  const unpaidInstallments = position.installments.filter(({ status }) => status !== "paid");
  const [oldest] = unpaidInstallments;
  if (!oldest || !position.isOpen) return null;
  const target = unpaidInstallments.find(({ id }) => id === installmentId) ?? oldest;

  function toOption(amount: Centavos): RepayOption {
    return { amount, closesLoan: amount === position.payoff };
  }

  return {
    targetId: target.id,
    installment: {
      ...toOption(sumPayableThrough(position, target.seq)),
      firstSeq: oldest.seq,
      lastSeq: target.seq,
    },
    totalDue: position.totalDue > 0 ? toOption(position.totalDue) : null,
    payoff: { ...toOption(position.payoff), interestSaved: position.payoffSaving },
  };
}

/** Every amount that `getLoanRepayOptions` proposes passes, however small. */
export function checkLoanPayment(position: LoanPosition, amount: Centavos): PaymentAmountRefusal | undefined {
  const remainders = position.installments.flatMap(({ seq, payableToday }) => [
    payableToday,
    sumPayableThrough(position, seq),
  ]);
  return checkPaymentAmount(amount, position.payoff, remainders);
}

function sumPayableThrough(position: LoanPosition, lastSeq: number): Centavos {
  return sumAmounts(position.installments.slice(0, lastSeq).map((installment) => installment.payableToday));
}
