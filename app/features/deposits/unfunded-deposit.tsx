import type { TimeDeposit } from "@lending/core/api/deposits.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { findRefusal } from "../../api/errors.ts";
import { Button } from "../../ui/button.tsx";
import { HeroCard } from "../../ui/card.tsx";
import { Confirmation } from "../../ui/confirmation.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { StatusChip } from "../../ui/status-chip.tsx";
import { Text } from "../../ui/text.tsx";
import { PendingPaymentButton } from "../repayments/pending-payment-button.tsx";
import { usePendingRepayment } from "../repayments/queries.ts";
import { useCheckout } from "../repayments/use-checkout.ts";
import { DepositConditions } from "./deposit-conditions.tsx";
import { InterestCard } from "./interest-card.tsx";
import { useDiscardDeposit } from "./queries.ts";

/** The refusals of a funding payment which mean that the deposit's terms are no longer offered. */
const OFFER_REFUSAL_CODES = ["rate_changed", "term_not_offered", "product_not_offered"] as const;

export function UnfundedDeposit({ deposit }: { deposit: TimeDeposit }): ReactNode {
  const { t } = useTranslation();
  const { id, principal, termMonths, issuer, earlyWithdrawalRate } = deposit;
  const pendingRepayment = usePendingRepayment(id);
  const { startCheckout, isStarting, error } = useCheckout();
  const discardDeposit = useDiscardDeposit();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasOfferEnded = OFFER_REFUSAL_CODES.some((code) => findRefusal(error, code));
  const discardAction = { label: t("deposits.discard.action"), onPress: () => setIsConfirmingDiscard(true) };

  function fundDeposit(): void {
    startCheckout({ targetType: "deposit_funding", targetId: id, amount: principal });
  }

  return (
    <ScreenBody>
      <Stack>
        <HeroCard>
          <HeroAmount
            label={t("deposits.principal")}
            amount={principal}
            chip={<StatusChip status="awaiting_funding" />}
          />
          <Text variant="caption">{t("deposits.unfunded.message", { count: termMonths })}</Text>
          {pendingRepayment && !isStarting ? (
            <PendingPaymentButton repayment={pendingRepayment} />
          ) : (
            <Button
              label={t("deposits.unfunded.fund", { amount: principal })}
              requiresConnection
              isBusy={isStarting}
              onPress={fundDeposit}
            />
          )}
        </HeroCard>
        {hasOfferEnded ? (
          <Notice tone="danger" message={t("deposits.unfunded.offerEnded")} action={discardAction} />
        ) : (
          <ErrorNotice error={error} onRetry={fundDeposit} />
        )}
        <InterestCard interest={deposit} totalLabel={t("deposits.totalAtMaturity")} />
        {!pendingRepayment && !hasOfferEnded && <Button variant="text" {...discardAction} />}
      </Stack>
      <DepositConditions issuer={issuer} earlyWithdrawalRate={earlyWithdrawalRate} />
      <Confirmation
        isOpen={isConfirmingDiscard}
        isDestructive
        title={t("deposits.discard.title")}
        message={t("deposits.discard.message")}
        confirmLabel={t("deposits.discard.confirm")}
        mutation={discardDeposit}
        onConfirm={() =>
          discardDeposit.mutate({ params: { id } }, { onSuccess: () => setIsConfirmingDiscard(false) })
        }
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </ScreenBody>
  );
}
