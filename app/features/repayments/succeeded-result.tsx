import type { Receipt, Repayment } from "@lending/core/api/repayments.ts";
import { useNavigation } from "@react-navigation/native";
import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { SuccessIllustration } from "../../ui/illustrations/states.tsx";
import { Divider, Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ResultHeader } from "../../ui/result-header.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Heading } from "../../ui/text.tsx";
import { CoveredRows, NextDueRow } from "./payment-rows.tsx";
import { AccountButton, RepaymentDetails, type ResultProps } from "./repayment-details.tsx";

export function SucceededResult({ repayment }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { product, amount, receipt } = repayment;
  return (
    <ScreenBody footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
      <ResultHeader
        illustration={SuccessIllustration}
        title={t("repayments.receipt.title")}
        amount={amount}
        message={t(`repayments.receipt.${getOutcome(repayment)}`)}
      />
      <Stack>
        {receipt && <ReceiptNotices receipt={receipt} />}
        <RepaymentDetails repayment={repayment} />
        {receipt && product !== "deposit" && (
          <Card>
            <Heading variant="label">{t("repayments.receipt.covered")}</Heading>
            <CoveredRows covered={receipt.covered} isCreditLine={product === "credit"} />
            <Divider />
            <NextDueRow nextDue={receipt.nextDue} isCreditLine={product === "credit"} />
          </Card>
        )}
        <AccountButton variant="text" repayment={repayment} />
      </Stack>
    </ScreenBody>
  );
}

function getOutcome({ product, receipt }: Repayment): "thanks" | "depositFunded" | "loanClosed" {
  if (!receipt || product === "credit") return "thanks";
  if (product === "deposit") return receipt.covered.principal > 0 ? "depositFunded" : "thanks";
  return receipt.nextDue ? "thanks" : "loanClosed";
}

function ReceiptNotices({ receipt: { lifted, covered, effectiveDate } }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const liftedCharges = (["penalty", "interest"] as const).filter((charge) => lifted[charge] > 0);
  const liftedSentences = liftedCharges.map((charge) =>
    t(`repayments.lifted.${charge}`, { amount: lifted[charge] }),
  );
  return (
    <>
      {liftedCharges.length > 0 && (
        <Notice
          tone="positive"
          title={t("repayments.lifted.title")}
          message={[t("repayments.lifted.cause", { effectiveDate }), ...liftedSentences].join(" ")}
        />
      )}
      {covered.excess > 0 && (
        <Notice icon={HandCoins} message={t("repayments.receipt.excess", { excess: covered.excess })} />
      )}
    </>
  );
}
