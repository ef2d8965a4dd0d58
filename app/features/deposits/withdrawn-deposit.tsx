import type { TimeDeposit } from "@lending/core/api/deposits.ts";
import type { Payout } from "@lending/core/api/payouts.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HeroCard } from "../../ui/card.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Stack } from "../../ui/layout.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { StatusChip } from "../../ui/status-chip.tsx";
import { Caption } from "../../ui/text.tsx";
import { InterestCard } from "./interest-card.tsx";
import { NewDepositButton } from "./new-deposit-button.tsx";
import { PayoutNotice } from "./payout-notice.tsx";

interface WithdrawnDepositProps {
  deposit: TimeDeposit;
  payout: Payout | undefined;
}

export function WithdrawnDeposit({ deposit, payout }: WithdrawnDepositProps): ReactNode {
  const { t } = useTranslation();
  const { paidOut, paidOutOn, withdrawal, issuer } = deposit;
  return (
    <ScreenBody footer={<NewDepositButton />}>
      <Stack>
        <HeroCard>
          <HeroAmount
            label={t("deposits.withdrawn.sent")}
            amount={paidOut}
            chip={<StatusChip status="withdrawn" />}
          />
          {paidOutOn && <Caption>{t("deposits.withdrawn.endedOn", { day: paidOutOn })}</Caption>}
        </HeroCard>
        {payout && <PayoutNotice payout={payout} />}
        {withdrawal && <InterestCard interest={withdrawal} totalLabel={t("deposits.withdrawn.total")} />}
        <IssuerDetails issuer={issuer} />
      </Stack>
    </ScreenBody>
  );
}
