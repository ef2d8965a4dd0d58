import type { Centavos } from "@lending/core/money.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../runtime/contexts.ts";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { Row } from "../../ui/row.tsx";
import { Caption } from "../../ui/text.tsx";

export interface PayoutDestination {
  institution: string;
  accountNumber: string;
}

interface PayoutReviewProps {
  amount: Centavos;
  destination: PayoutDestination;
  /** The customer has confirmed, and passed the phone's own unlock. */
  onUnlocked: () => void;
  onChange: () => void;
}

export function PayoutReview({ amount, destination, onUnlocked, onChange }: PayoutReviewProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [isUnlockRefused, setIsUnlockRefused] = useState(false);

  async function confirmPayout(): Promise<void> {
    const isUnlocked = await device.requestUnlock(t("payouts.review.unlockPrompt"));
    setIsUnlockRefused(!isUnlocked);
    if (isUnlocked) onUnlocked();
  }

  return (
    <>
      <Card>
        <Row label={t("payouts.form.amount")} value={amount} />
        <Row label={t("payouts.institution")} value={destination.institution} />
        <Row label={t("payouts.accountNumber")} value={destination.accountNumber} />
      </Card>
      <Caption>{t("payouts.review.warning")}</Caption>
      {isUnlockRefused && <Notice tone="danger" message={t("payouts.review.unlockRefused")} />}
      <Stack gap="sm">
        <Button label={t("payouts.review.confirm")} requiresConnection onPress={confirmPayout} />
        <Button variant="text" label={t("common.change")} onPress={onChange} />
      </Stack>
    </>
  );
}
