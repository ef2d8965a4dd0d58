import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Confirmation } from "../../ui/confirmation.tsx";
import { PendingIllustration } from "../../ui/illustrations/states.tsx";
import { ResultHeader } from "../../ui/result-header.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Caption } from "../../ui/text.tsx";
import { useCancelRepayment } from "./queries.ts";
import { RepaymentDetails, type ResultProps } from "./repayment-details.tsx";
import { useOpenPaymentPage, useOpenRepaymentId } from "./use-payment-page.ts";

export function PendingResult({ repayment }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const openPaymentPage = useOpenPaymentPage();
  const [openRepaymentId] = useOpenRepaymentId();
  return (
    <ScreenBody
      footer={
        <>
          <Caption align="center">{t("repayments.pending.unfinished")}</Caption>
          <Button
            variant="secondary"
            label={t("repayments.pending.continue")}
            requiresConnection
            isBusy={openRepaymentId === repayment.id}
            onPress={() => openPaymentPage(repayment)}
          />
          <CancelButton repayment={repayment} />
        </>
      }
    >
      <ResultHeader
        illustration={PendingIllustration}
        title={t("repayments.pending.title")}
        amount={repayment.amount}
        message={t("repayments.pending.message")}
      />
      <RepaymentDetails repayment={repayment} />
      <Caption>{t("repayments.onTimeNote")}</Caption>
    </ScreenBody>
  );
}

function CancelButton({ repayment: { id } }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelRepayment = useCancelRepayment();
  return (
    <>
      <Button variant="text" label={t("repayments.cancel.action")} onPress={() => setIsConfirming(true)} />
      <Confirmation
        isOpen={isConfirming}
        title={t("repayments.cancel.title")}
        message={t("repayments.cancel.message")}
        confirmLabel={t("repayments.cancel.confirm")}
        isDestructive
        mutation={cancelRepayment}
        onConfirm={() => cancelRepayment.mutate({ params: { id } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
