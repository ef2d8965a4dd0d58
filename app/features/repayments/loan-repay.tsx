import type { Loan } from "@lending/core/api/loans.ts";
import type { Day } from "@lending/core/day.ts";
import { computeLoanPosition, type LoanPosition } from "@lending/core/loan/position.ts";
import { type LoanPaymentPreview, previewLoanPayment } from "@lending/core/loan/preview.ts";
import { checkLoanPayment } from "@lending/core/loan/repay-options.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../api/use-server-time.ts";
import { describeDueDate } from "../../i18n/describe-due-date.ts";
import { Card } from "../../ui/card.tsx";
import { Divider } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Money } from "../../ui/money.tsx";
import { Row } from "../../ui/row.tsx";
import { Heading } from "../../ui/text.tsx";
import { useLoan } from "../loans/queries.ts";
import { listLoanOptions, type LoanOption } from "./loan-options.ts";
import { NothingToPay } from "./nothing-to-pay.tsx";
import { CoveredRows, NextDueRow } from "./payment-rows.tsx";
import { RepayForm, type RepayProps } from "./repay-form.tsx";

export function LoanRepay(props: RepayProps): ReactNode {
  return (
    <Loaded query={useLoan(props.params.accountId)}>
      {(loan) => <LoanRepayForm loan={loan} {...props} />}
    </Loaded>
  );
}

function LoanRepayForm({ loan, params, checkout }: RepayProps & { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const position = computeLoanPosition(loan, loan.payments, today);
  const loanOptions = listLoanOptions(position, params.installmentId);
  if (!loanOptions) return <NothingToPay />;
  const { targetId, options, proposedAmount } = loanOptions;
  const previewPayment = (amount: Centavos): LoanPaymentPreview =>
    previewLoanPayment(loan, loan.payments, today, amount);
  return (
    <RepayForm
      subtitle={loan.store.name}
      options={options.map((option) => ({
        ...option,
        label: getOptionLabel(t, option, loan.termMonths),
        description: describeConsequence(t, option, previewPayment(option.amount), position, today),
      }))}
      proposedAmount={params.amount ?? (params.isPayoff ? position.payoff : proposedAmount)}
      payoff={position.payoff}
      target={{ targetType: "installment", targetId }}
      checkout={checkout}
      checkAmount={(amount) => checkLoanPayment(position, amount)}
      summarizePreview={(amount) => summarizeLoanPreview(t, previewPayment(amount))}
      renderPreview={(amount) => <LoanPreview preview={previewPayment(amount)} />}
    />
  );
}

function getOptionLabel(t: TFunction, option: LoanOption, termMonths: number): string {
  if (!("firstSeq" in option)) return t(`repayments.loan.${option.kind}`);
  const { firstSeq, lastSeq } = option;
  return t(`repayments.loan.${option.kind}`, { firstSeq, lastSeq, termMonths });
}

function describeConsequence(
  t: TFunction,
  { kind, amount }: LoanOption,
  { closesLoan, interestSaved, covered: { penalty } }: LoanPaymentPreview,
  { dues: [oldestDue], totalDue }: LoanPosition,
  today: Day,
): string {
  const phrases: string[] = [];
  if (closesLoan) phrases.push(t("repayments.loan.closesLoan"));
  if (kind === "installment" && oldestDue) phrases.push(describeDueDate(t, oldestDue.dueDate, today));
  if (!closesLoan && amount === totalDue) phrases.push(t("repayments.loan.clearsTotalDue"));
  if (!closesLoan && penalty > 0) phrases.push(t("repayments.loan.coversPenalty", { penalty }));
  if (interestSaved > 0) phrases.push(t("repayments.loan.savesInterest", { interestSaved }));
  return phrases.join("\n");
}

function summarizeLoanPreview(t: TFunction, { outstanding, interestSaved }: LoanPaymentPreview): string {
  if (interestSaved > 0) return t("repayments.loan.savesInterest", { interestSaved });
  return t("repayments.loan.leavesOutstanding", { outstanding });
}

function LoanPreview({ preview }: { preview: LoanPaymentPreview }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading variant="label">{t("repayments.preview.covers")}</Heading>
      <CoveredRows covered={preview.covered} />
      <Divider />
      <Heading variant="label">{t("repayments.preview.after")}</Heading>
      <Row label={t("repayments.preview.leftToPay")} value={preview.outstanding} />
      {preview.interestSaved > 0 && (
        <Row
          label={t("repayments.preview.interestSaved")}
          hint={preview.closesLoan ? undefined : t("repayments.preview.interestSavedHint")}
          value={<Money color="positive" amount={preview.interestSaved} />}
        />
      )}
      <NextDueRow nextDue={preview.nextDue} />
    </Card>
  );
}
