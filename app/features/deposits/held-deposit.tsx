import type { Payout } from "@lending/core/api/payouts.ts";
import { countDaysBetween } from "@lending/core/day.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../api/use-server-time.ts";
import { Button } from "../../ui/button.tsx";
import { Card, ListCard } from "../../ui/card.tsx";
import { Split, Stack } from "../../ui/layout.tsx";
import { PdfRow } from "../../ui/pdf-row.tsx";
import { Progress } from "../../ui/progress.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { StatusChip } from "../../ui/status-chip.tsx";
import { Text } from "../../ui/text.tsx";
import { Certificate, type FundedDeposit } from "./certificate.tsx";
import { DepositConditions } from "./deposit-conditions.tsx";
import { InterestCard } from "./interest-card.tsx";
import { PayoutNotice } from "./payout-notice.tsx";

interface HeldDepositProps {
  deposit: FundedDeposit;
  payout: Payout | undefined;
}

/** An active or a matured deposit. */
export function HeldDeposit({ deposit, payout }: HeldDepositProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, total, issuer, earlyWithdrawalRate } = deposit;
  const canWithdraw = deposit.withdrawalRequestedOn === null;
  const withdrawButton = (
    <Button
      label={t("deposits.withdraw", { amount: total })}
      requiresConnection
      onPress={() => navigation.navigate("PayoutForm", { depositId: id })}
    />
  );
  return (
    <ScreenBody footer={canWithdraw && status === "matured" && withdrawButton}>
      <Stack>
        {payout && <PayoutNotice payout={payout} />}
        <Certificate deposit={deposit} />
        <MaturityProgress deposit={deposit} />
        <InterestCard interest={deposit} totalLabel={t("deposits.totalAtMaturity")} />
        <ListCard>
          <PdfRow
            title={t("deposits.certificate.document")}
            route="GET /deposits/:id/certificate.pdf"
            id={id}
            fileName={`time-deposit-certificate-${deposit.openedAt}.pdf`}
          />
        </ListCard>
        {canWithdraw && status === "active" && (
          <Button
            variant="secondary"
            label={t("deposits.early.title")}
            onPress={() => navigation.navigate("EarlyWithdrawal", { id })}
          />
        )}
      </Stack>
      <DepositConditions issuer={issuer} earlyWithdrawalRate={earlyWithdrawalRate} />
    </ScreenBody>
  );
}

function MaturityProgress({ deposit }: { deposit: FundedDeposit }): ReactNode {
  const { t } = useTranslation();
  const { status, openedAt, maturesAt, dayCount } = deposit;
  const elapsedDays = countDaysBetween(openedAt, useToday());
  const remainingDays = dayCount - elapsedDays;
  const hasMatured = remainingDays <= 0;
  return (
    <Card>
      <Split>
        <Text variant="strong">
          {hasMatured
            ? t("deposits.progress.ready")
            : t("deposits.progress.daysLeft", { count: remainingDays })}
        </Text>
        <StatusChip status={status} />
      </Split>
      <Progress
        value={elapsedDays}
        max={dayCount}
        label={
          hasMatured
            ? t("deposits.progress.stoppedEarning", { day: maturesAt })
            : t("deposits.progress.elapsed", { elapsedDays, dayCount })
        }
      />
    </Card>
  );
}
