import type { Loan } from "@lending/core/api/loans.ts";
import { computeLoanPosition } from "@lending/core/loan/position.ts";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../api/use-server-time.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { Stack } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { ClosedLoanHero, OpenLoanHero } from "./loan-hero.tsx";
import { LoanTermsSection } from "./loan-terms-section.tsx";
import { PayoffCard } from "./payoff-card.tsx";
import { useLoan } from "./queries.ts";
import { Schedule } from "./schedule.tsx";
import { StatusDetails } from "./status-details.tsx";

export function LoanScreen({ route }: ScreenProps<"Loan">): ReactNode {
  const { t } = useTranslation();
  const loanQuery = useLoan(route.params.id);
  return (
    <Screen title={loanQuery.data ? t(`common.product.${loanQuery.data.type}`) : t("loans.title")}>
      <Loaded query={loanQuery}>{(loan) => <LoanDetail loan={loan} />}</Loaded>
    </Screen>
  );
}

function LoanDetail({ loan }: { loan: Loan }): ReactNode {
  const today = useToday();
  // Computed on the phone, because the payoff changes daily without an event from the server.
  const position = useMemo(() => computeLoanPosition(loan, loan.payments, today), [loan, today]);
  return (
    <ScreenBody>
      <Stack>
        {position.closedOn ? (
          <ClosedLoanHero loan={loan} position={position} closedOn={position.closedOn} />
        ) : (
          <OpenLoanHero loan={loan} position={position} />
        )}
        <StatusDetails loan={loan} position={position} />
        <PayoffCard loan={loan} today={today} />
      </Stack>
      {position.status !== "cancelled" && <Schedule loan={loan} position={position} />}
      <LoanTermsSection loan={loan} />
    </ScreenBody>
  );
}
