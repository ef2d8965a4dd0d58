// Words the parts that core/credit-line/explanations.ts computes.
import type { CreditLine, CreditTxn, Statement, StatementDetail } from "@lending/core/api/credit-line.ts";
import { MONTHLY_CASHBACK_CAP } from "@lending/core/credit-line/cashback.ts";
import {
  explainCashback,
  explainInterestFreeDate,
  explainLinePayoff,
  explainRemainingMinimum,
  explainStatementInterest,
  type InterestExplanation,
} from "@lending/core/credit-line/explanations.ts";
import { INTEREST_DAYS_PER_MONTH } from "@lending/core/credit-line/interest.ts";
import { MINIMUM_DUE_FLOOR, MINIMUM_DUE_RATE } from "@lending/core/credit-line/statement.ts";
import type { Day } from "@lending/core/day.ts";
import { type Centavos, negateAmount } from "@lending/core/money.ts";
import type { TFunction } from "i18next";
import type { Explanation } from "../../ui/explained.tsx";
import type { RowProps } from "../../ui/row.tsx";
import { omitZeroRows } from "./omit-zero-rows.ts";

/** `remaining` is the figure on screen: the statement's minimum as issued, or what is left to pay of it. */
export function describeMinimumDue(t: TFunction, statement: Statement, remaining: Centavos): Explanation {
  const parts = explainRemainingMinimum(statement, remaining);
  const share = { rate: MINIMUM_DUE_RATE, amount: parts.unpaidPurchases };
  return {
    title: t("creditLine.explain.minimum.title"),
    summary: t("creditLine.explain.minimum.summary", { rate: MINIMUM_DUE_RATE, floor: MINIMUM_DUE_FLOOR }),
    steps: omitZeroRows([
      {
        label: t("creditLine.explain.minimum.forPurchases"),
        hint: parts.isFloor
          ? t("creditLine.explain.minimum.floor", share)
          : t("creditLine.explain.share", share),
        value: parts.purchaseMinimum,
      },
      { label: t("creditLine.interestCharged"), value: parts.closingInterest },
      { label: t("creditLine.explain.minimum.carried"), value: parts.carriedMinimum },
      { label: t("creditLine.explain.minimum.overTotal"), value: negateAmount(parts.overTotalDue) },
      { label: t("creditLine.explain.minimum.settled"), value: negateAmount(parts.settledSince) },
      { label: t("creditLine.explain.minimum.dueAgain"), value: parts.addedSince },
    ]),
    result: { label: t("creditLine.minimumDue"), value: parts.remaining },
    footnote: t("creditLine.explain.minimum.footnote"),
  };
}

export function describeStatementInterest(t: TFunction, statement: StatementDetail): Explanation {
  const parts = explainStatementInterest(statement);
  return {
    title: t("creditLine.explain.interest.title"),
    summary: t("creditLine.explain.interest.summary", { rate: parts.monthlyRate }),
    steps: [
      ...describeAccruals(t, parts),
      ...omitZeroRows([
        { label: t("creditLine.explain.interest.lifted"), value: parts.liftedSince },
        { label: t("creditLine.explain.interest.added"), value: negateAmount(parts.addedSince) },
      ]),
    ],
    result: { label: t("creditLine.interestCharged"), value: parts.issuedInterest },
    footnote: t("creditLine.explain.interest.footnote"),
  };
}

export function describePayoff(t: TFunction, line: CreditLine): Explanation {
  const parts = explainLinePayoff(line.lineBalance);
  return {
    title: t("creditLine.explain.payoff.title"),
    summary: t("creditLine.explain.payoff.summary"),
    steps: [
      {
        label: t("creditLine.explain.payoff.purchases"),
        hint: t("creditLine.explain.payoff.purchasesHint"),
        value: parts.unpaidPurchases,
      },
      { label: t("creditLine.explain.payoff.billedInterest"), value: parts.chargedInterest },
      ...describeAccruals(t, parts.accrued),
    ],
    result: { label: t("creditLine.payoff"), value: parts.payoff },
  };
}

export function describeInterestFreeDate(t: TFunction, purchaseDay: Day, statementDay: number): Explanation {
  const parts = explainInterestFreeDate(purchaseDay, statementDay);
  return {
    title: t("creditLine.explain.interestFree.title"),
    summary: t("creditLine.explain.interestFree.summary", { day: parts.interestFreeUntil }),
    steps: [
      {
        label: t("creditLine.explain.interestFree.toStatement"),
        hint: t("creditLine.period", { firstDay: parts.purchaseDay, lastDay: parts.statementDate }),
        value: t("common.days", { count: parts.daysToStatement }),
      },
      {
        label: t("creditLine.explain.interestFree.toPay"),
        hint: t("common.due.later", { day: parts.interestFreeUntil }),
        value: t("common.days", { count: parts.daysToPay }),
      },
    ],
    result: {
      label: t("creditLine.explain.interestFree.total"),
      value: t("common.days", { count: parts.freeDayCount }),
    },
    footnote: t("creditLine.explain.interestFree.footnote"),
  };
}

export function describeCashback(t: TFunction, transaction: CreditTxn): Explanation {
  const parts = explainCashback(transaction);
  return {
    title: t("creditLine.explain.cashback.title"),
    summary: t("creditLine.explain.cashback.summary", {
      rate: parts.cashbackRate,
      cap: MONTHLY_CASHBACK_CAP,
    }),
    steps: [
      {
        label: t("creditLine.explain.share", { rate: parts.cashbackRate, amount: parts.amount }),
        value: parts.uncapped,
      },
      ...omitZeroRows([
        { label: t("creditLine.explain.cashback.overCap"), value: negateAmount(parts.overCap) },
        { label: t("creditLine.cashbackReversed"), value: negateAmount(parts.reversed) },
      ]),
    ],
    result: { label: t("creditLine.cashback"), value: parts.cashback },
  };
}

function describeAccruals(t: TFunction, { monthlyRate, parts }: InterestExplanation): RowProps[] {
  return parts.map(({ firstDay, lastDay, principal, dayCount, interest }) => ({
    label: t("creditLine.explain.interest.accrual", { firstDay, lastDay }),
    hint: t("creditLine.explain.interest.formula", {
      principal,
      rate: monthlyRate,
      daysPerMonth: INTEREST_DAYS_PER_MONTH,
      count: dayCount,
    }),
    value: interest,
  }));
}
