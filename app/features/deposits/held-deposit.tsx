import type { Payout } from "@lending/core/api/payouts.ts";
import { countDaysBetween, getEarlierDay } from "@lending/core/day.ts";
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
import { Caption, Text } from "../../ui/text.tsx";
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
  const { id, status, issuer, earlyWithdrawalRate } = deposit;
  const canWithdraw = deposit.withdrawalRequestedOn === null;
  return (
    <ScreenBody>
      <Stack>
        {payout && <PayoutNotice payout={payout} />}
        {status === "matured" && <MaturedCard deposit={deposit} canWithdraw={canWithdraw} />}
        <Certificate deposit={deposit} />
        {status === "active" && <MaturityProgress deposit={deposit} />}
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
  const { openedAt, maturesAt, dayCount } = deposit;
  // Offline, a cached deposit can still be active after `maturesAt`.
  const elapsedDays = countDaysBetween(openedAt, getEarlierDay(useToday(), maturesAt));
  return (
    <Card>
      <Split>
        <Text variant="strong">{t("deposits.progress.daysLeft", { count: dayCount - elapsedDays })}</Text>
        <StatusChip status="active" />
      </Split>
      <Progress
        value={elapsedDays}
        max={dayCount}
        label={t("deposits.progress.elapsed", { elapsedDays, dayCount })}
      />
    </Card>
  );
}

function MaturedCard({ deposit, canWithdraw }: { deposit: FundedDeposit; canWithdraw: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, total, netInterest, maturesAt } = deposit;
  return (
    <Card>
      <Split>
        <Text variant="strong">{t("deposits.matured.title")}</Text>
        <StatusChip status="matured" />
      </Split>
      <Caption>{t("deposits.matured.message", { netInterest, maturesAt })}</Caption>
      {canWithdraw && (
        <Button
          label={t("deposits.withdraw", { amount: total })}
          requiresConnection
          onPress={() => navigation.navigate("PayoutForm", { depositId: id })}
        />
      )}
    </Card>
  );
}
