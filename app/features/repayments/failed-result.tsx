import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { ProblemIllustration } from "../../ui/illustrations/states.tsx";
import { ResultHeader } from "../../ui/result-header.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Caption } from "../../ui/text.tsx";
import { AccountButton, RepaymentDetails, type ResultProps } from "./repayment-details.tsx";

export function FailedResult({ repayment }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"Repayment">["navigation"]>();
  const { product, accountId, amount } = repayment;
  const reason = repayment.failureReason ?? "declined";

  function retryPayment(): void {
    if (product === "deposit") navigation.popTo("Deposit", { id: accountId });
    else navigation.replace("Repay", { product, accountId, amount });
  }

  return (
    <ScreenBody
      footer={<Button label={t("repayments.tryAgain")} requiresConnection onPress={retryPayment} />}
    >
      <ResultHeader
        illustration={ProblemIllustration}
        title={t(`repayments.failed.${reason}.title`)}
        amount={amount}
        message={t(`repayments.failed.${reason}.message`)}
      />
      <RepaymentDetails repayment={repayment} />
      <Caption>{t("repayments.failed.chargedAnyway")}</Caption>
    </ScreenBody>
  );
}

export function ReversedResult({ repayment }: ResultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody footer={<AccountButton repayment={repayment} />}>
      <ResultHeader
        illustration={ProblemIllustration}
        title={t("repayments.reversed.title")}
        amount={repayment.amount}
        message={t("repayments.reversed.message")}
      />
      <RepaymentDetails repayment={repayment} />
      <Caption>{t("repayments.reversed.contact")}</Caption>
    </ScreenBody>
  );
}
