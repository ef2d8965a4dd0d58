import type { TimeDeposit } from "@lending/core/api/deposits.ts";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { Card, HeroCard } from "../../ui/card.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { DepositIllustration } from "../../ui/illustrations/products.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Row } from "../../ui/row.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { NetInterestRow } from "./net-interest-row.tsx";
import { useDeposit } from "./queries.ts";

export function EarlyWithdrawalScreen({ route }: ScreenProps<"EarlyWithdrawal">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("deposits.early.title")}>
      <Loaded query={useDeposit(route.params.id)}>
        {(deposit) => <WithdrawalComparison deposit={deposit} />}
      </Loaded>
    </Screen>
  );
}

function WithdrawalComparison({ deposit }: { deposit: TimeDeposit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, principal, annualRate, maturesAt, withdrawal } = deposit;

  // The deposit can mature or be paid out while this screen is open.
  if (deposit.status !== "active" || !withdrawal || !maturesAt) {
    return (
      <ScreenBody
        footer={<Button label={t("deposits.early.viewDeposit")} onPress={() => navigation.goBack()} />}
      >
        <EmptyState illustration={DepositIllustration} message={t("deposits.early.statusChanged")} />
      </ScreenBody>
    );
  }

  return (
    <ScreenBody
      footer={
        <Button
          label={t("deposits.withdraw", { amount: withdrawal.total })}
          requiresConnection
          onPress={() => navigation.dispatch(StackActions.replace("PayoutForm", { depositId: id }))}
        />
      }
    >
      <Stack>
        <HeroCard>
          <HeroAmount label={t("deposits.early.forgone")} amount={withdrawal.forgoneInterest} />
          <Text variant="caption">
            {t("deposits.early.reason", { principal, earlyRate: withdrawal.annualRate, annualRate })}
          </Text>
        </HeroCard>
        <Card>
          <Row isTotal label={t("deposits.early.today")} value={withdrawal.total} />
          <NetInterestRow interest={withdrawal} />
        </Card>
        <Card>
          <Row isTotal label={t("deposits.early.atMaturity", { day: maturesAt })} value={deposit.total} />
          <NetInterestRow interest={deposit} />
        </Card>
        <Button variant="text" label={t("deposits.early.keep")} onPress={() => navigation.goBack()} />
      </Stack>
    </ScreenBody>
  );
}
