import type {
  MonthlyPaymentExplanation,
  PayoffExplanation,
  PenaltyExplanation,
  RunningMonthExplanation,
} from "@lending/core/loan/explanations.ts";
import { formatMoney } from "@lending/core/money-text.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { TFunction } from "i18next";
import type { Explanation } from "../../ui/explained.tsx";
import type { RowProps } from "../../ui/row.tsx";

export function describeMonthlyPayment(t: TFunction, parts: MonthlyPaymentExplanation): Explanation {
  const { type, monthlyRate: rate, principal, totalInterest, monthlyPayment, lastPayment } = parts;
  const summaries = {
    product: t("loans.explain.monthly.product", { rate, principal }),
    moto: t("loans.explain.monthly.moto", { rate, firstInterest: parts.firstMonth.interest }),
  };
  return {
    title: t("loans.explain.monthly.title"),
    summary: totalInterest === 0 ? t("loans.explain.monthly.interestFree") : summaries[type],
    steps: [
      { label: t("loans.terms.financed"), value: principal },
      { label: t("loans.terms.totalInterest"), value: formatAddition(totalInterest) },
      { label: t("loans.terms.totalPayable"), value: parts.totalPayable },
      { label: t("loans.explain.monthly.monthCount"), value: `÷\u00A0${parts.termMonths}` },
    ],
    result: { label: t("loans.terms.monthlyPayment"), value: monthlyPayment },
    footnote:
      lastPayment === monthlyPayment ? undefined : t("loans.explain.monthly.rounding", { lastPayment }),
  };
}

export function describePenalty(t: TFunction, parts: PenaltyExplanation): Explanation {
  const { dueDate, chargedOn, penaltyRate: rate, paid, unpaid } = parts;
  return {
    title: t("loans.explain.penalty.title"),
    summary: t("loans.explain.penalty.summary", { dueDate, rate }),
    steps: [
      { label: t("loans.explain.penalty.base", { chargedOn }), value: parts.penaltyBase },
      { label: t("loans.explain.penalty.rate"), value: t("loans.explain.penalty.multiplier", { rate }) },
    ],
    result: { label: t("loans.penalty"), value: parts.charged },
    footnote:
      parts.waived > 0
        ? t("loans.explain.penalty.waived")
        : t("loans.explain.penalty.balance", { paid, unpaid }),
  };
}

export function describePayoff(t: TFunction, parts: PayoffExplanation): Explanation {
  const { runningMonth, penalties, interestAlreadySaved } = parts;
  const steps: RowProps[] = [
    { label: t("loans.terms.financed"), value: parts.principal },
    { label: t("loans.explain.payoff.pastInterest"), value: formatAddition(parts.pastInterest) },
  ];
  if (runningMonth && runningMonth.interest > 0) steps.push(describeRunningMonth(t, runningMonth));
  if (penalties > 0)
    steps.push({ label: t("loans.explain.payoff.penalties"), value: formatAddition(penalties) });
  steps.push({ label: t("loans.explain.payoff.paid"), value: `−\u00A0${formatMoney(parts.totalPaid)}` });
  return {
    title: t("loans.explain.payoff.title"),
    summary: t("loans.explain.payoff.summary"),
    steps,
    result: { label: t("loans.payoff.amount"), value: parts.payoff },
    footnote:
      interestAlreadySaved > 0
        ? t("loans.explain.payoff.alreadySaved", { amount: interestAlreadySaved })
        : undefined,
  };
}

function describeRunningMonth(t: TFunction, month: RunningMonthExplanation): RowProps {
  const { accruedInterest, lastFreeDay, interest, elapsedDayCount, totalDayCount } = month;
  return {
    label: t("loans.explain.payoff.runningInterest"),
    hint:
      accruedInterest === 0
        ? t("loans.explain.payoff.freeThrough", { lastFreeDay })
        : t("loans.explain.payoff.elapsedDays", { interest, elapsedDayCount, totalDayCount }),
    value: formatAddition(accruedInterest),
  };
}

function formatAddition(amount: Centavos): string {
  return `+\u00A0${formatMoney(amount)}`;
}
