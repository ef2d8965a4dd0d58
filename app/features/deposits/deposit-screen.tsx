import type { TimeDeposit } from "@lending/core/api/deposits.ts";
import type { Payout } from "@lending/core/api/payouts.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { EmptyState } from "../../ui/empty-state.tsx";
import { DepositIllustration } from "../../ui/illustrations/products.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { HeldDeposit } from "./held-deposit.tsx";
import { NewDepositButton } from "./new-deposit-button.tsx";
import { useDeposit, useLatestPayout } from "./queries.ts";
import { UnfundedDeposit } from "./unfunded-deposit.tsx";
import { WithdrawnDeposit } from "./withdrawn-deposit.tsx";

export function DepositScreen({ route }: ScreenProps<"Deposit">): ReactNode {
  const { t } = useTranslation();
  const depositQuery = useDeposit(route.params.id);
  const payout = useLatestPayout(route.params.id);
  return (
    <Screen title={t("common.product.deposit")}>
      <Loaded query={depositQuery}>{(deposit) => <DepositBody deposit={deposit} payout={payout} />}</Loaded>
    </Screen>
  );
}

function DepositBody({ deposit, payout }: { deposit: TimeDeposit; payout: Payout | undefined }): ReactNode {
  const { status, openedAt, maturesAt } = deposit;
  if (status === "discarded") return <DiscardedDeposit />;
  if (status === "withdrawn") return <WithdrawnDeposit deposit={deposit} payout={payout} />;
  if (!openedAt || !maturesAt) return <UnfundedDeposit deposit={deposit} />;
  // A new withdrawal request resets the scroll position, so that its notice at the top is in view.
  return (
    <HeldDeposit
      key={deposit.withdrawalRequestedOn}
      deposit={{ ...deposit, openedAt, maturesAt }}
      payout={payout}
    />
  );
}

function DiscardedDeposit(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody footer={<NewDepositButton />}>
      <EmptyState
        illustration={DepositIllustration}
        title={t("deposits.discarded.title")}
        message={t("deposits.discarded.message")}
      />
    </ScreenBody>
  );
}
