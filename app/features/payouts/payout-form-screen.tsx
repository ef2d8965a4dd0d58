import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { useDeposit } from "../deposits/queries.ts";
import { useHome } from "../home/queries.ts";
import { PayoutForm } from "./payout-form.tsx";
import { type PayoutMutation, useRequestPayout } from "./queries.ts";

export function PayoutFormScreen({ route }: ScreenProps<"PayoutForm">): ReactNode {
  const { t } = useTranslation();
  const { depositId } = route.params;
  // The mutation outlives the form, which a socket event can unmount before the request answers.
  const mutation = useRequestPayout();
  return (
    <Screen title={t("payouts.form.title")}>
      {depositId ? (
        <DepositPayout depositId={depositId} mutation={mutation} />
      ) : (
        <MoneyOwedPayout mutation={mutation} />
      )}
    </Screen>
  );
}

function MoneyOwedPayout({ mutation }: { mutation: PayoutMutation }): ReactNode {
  return (
    <Loaded query={useHome()}>
      {({ owedToYou, pendingPayout }) => {
        if (pendingPayout) return <PayoutUnavailable code="payout_already_requested" />;
        if (owedToYou === 0) return <PayoutUnavailable code="nothing_owed" />;
        return <PayoutForm amount={owedToYou} mutation={mutation} />;
      }}
    </Loaded>
  );
}

function DepositPayout({ depositId, mutation }: { depositId: string; mutation: PayoutMutation }): ReactNode {
  return (
    <Loaded query={useDeposit(depositId)}>
      {({ withdrawal, withdrawalRequestedOn, paidOutOn }) => {
        if (!withdrawal || paidOutOn) return <PayoutUnavailable code="nothing_to_withdraw" />;
        if (withdrawalRequestedOn) return <PayoutUnavailable code="payout_already_requested" />;
        return (
          <PayoutForm
            amount={withdrawal.total}
            depositId={depositId}
            forgoneInterest={withdrawal.forgoneInterest}
            mutation={mutation}
          />
        );
      }}
    </Loaded>
  );
}

interface PayoutUnavailableProps {
  code: "payout_already_requested" | "nothing_owed" | "nothing_to_withdraw";
}

function PayoutUnavailable({ code }: PayoutUnavailableProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody
      footer={
        <Button
          label={t("payouts.viewActivity")}
          onPress={() => navigation.navigate("Tabs", { screen: "Activity" }, { pop: true })}
        />
      }
    >
      <EmptyState illustration={EmptyIllustration} message={t(`refusals.${code}`)} />
    </ScreenBody>
  );
}
