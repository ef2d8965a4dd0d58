import type { CreditLine } from "@lending/core/api/credit-line.ts";
import {
  checkLinePayment,
  type LinePaymentPreview,
  listLineRepayOptions,
  previewLinePayment,
} from "@lending/core/credit-line/repay.ts";
import { addAmounts } from "@lending/core/money.ts";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeDueDate } from "../../i18n/describe-due-date.ts";
import { Card } from "../../ui/card.tsx";
import { Divider } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Row } from "../../ui/row.tsx";
import { Caption, Heading } from "../../ui/text.tsx";
import { useCreditLine } from "../credit-line/queries.ts";
import { NothingToPay } from "./nothing-to-pay.tsx";
import { CoveredRows, NextDueRow } from "./payment-rows.tsx";
import { RepayForm, type RepayProps } from "./repay-form.tsx";

export function LineRepay(props: RepayProps): ReactNode {
  return (
    <Loaded query={useCreditLine(props.params.accountId)}>
      {(line) => <LineRepayForm line={line} {...props} />}
    </Loaded>
  );
}

function LineRepayForm({ line, params, checkout }: RepayProps & { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  const options = listLineRepayOptions(line);
  const [smallestOption] = options;
  if (!smallestOption) return <NothingToPay />;
  return (
    <RepayForm
      subtitle={describeLineState(t, line)}
      options={options.map((option) => ({
        ...option,
        label: t(`repayments.line.${option.kind}`),
        description: describeInterestCost(t, previewLinePayment(line, option.amount)),
      }))}
      proposedAmount={params.amount ?? (params.isPayoff ? line.payoff : smallestOption.amount)}
      payoff={line.payoff}
      target={{ targetType: "credit_line", targetId: line.id }}
      checkout={checkout}
      checkAmount={(amount) => checkLinePayment(line, amount)}
      summarizePreview={(amount) => describeInterestCost(t, previewLinePayment(line, amount))}
      renderPreview={(amount) => <LinePreview preview={previewLinePayment(line, amount)} />}
    />
  );
}

function describeLineState(t: TFunction, { freezeReason, dueDate, lineBalance }: CreditLine): string {
  if (freezeReason === "overdue") return t("repayments.line.frozenSubtitle");
  return dueDate ? describeDueDate(t, dueDate, lineBalance.day) : t("repayments.line.subtitle");
}

function describeInterestCost(t: TFunction, preview: LinePaymentPreview): string {
  if (preview.payoff === 0) return t("repayments.line.clearsLine");
  const { periodEnd } = preview.followingStatement;
  const interest = addAmounts(preview.nextStatement.interest, preview.followingStatement.interest);
  if (interest === 0) return t("repayments.line.costsNoInterest", { periodEnd });
  return t("repayments.line.costsInterest", { interest, periodEnd });
}

function LinePreview({ preview }: { preview: LinePaymentPreview }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading variant="label">{t("repayments.preview.covers")}</Heading>
      <CoveredRows covered={preview.covered} isCreditLine />
      <Divider />
      <Heading variant="label">{t("repayments.preview.after")}</Heading>
      <Row label={t("repayments.preview.leftToPay")} value={preview.payoff} />
      <NextDueRow nextDue={preview.nextDue} isCreditLine />
      {preview.payoff > 0 && (
        <>
          <Divider />
          <Heading variant="label">{t("repayments.preview.interestCost")}</Heading>
          {[preview.nextStatement, preview.followingStatement].map(({ periodEnd, interest }) => (
            <Row key={periodEnd} label={t("repayments.preview.statement", { periodEnd })} value={interest} />
          ))}
          <Caption>{t("repayments.preview.forecastNote")}</Caption>
        </>
      )}
    </Card>
  );
}
