import type { Repayment } from "@lending/core/api/repayments.ts";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import { ACCOUNT_ROUTES } from "../../navigation/account-routes.ts";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { Divider } from "../../ui/layout.tsx";
import { ReferenceRow } from "../../ui/reference-row.tsx";
import { Row } from "../../ui/row.tsx";

export interface ResultProps {
  repayment: Repayment;
}

export function RepaymentDetails({ repayment }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <ReferenceRow reference={repayment.providerRef} />
      <Divider />
      <Row label={t("repayments.details.product")} value={t(`common.product.${repayment.product}`)} />
      <Row label={t("repayments.details.startedAt")} value={format.instant(repayment.createdAt)} />
      {repayment.receipt && (
        <Row
          label={t("repayments.details.effectiveDate")}
          value={format.day(repayment.receipt.effectiveDate)}
        />
      )}
    </Card>
  );
}

/** Returns to the account's screen if it is in the stack, and otherwise opens it in place of this one. */
export function AccountButton({
  repayment: { product, accountId },
  variant,
}: ResultProps & Pick<ComponentProps<typeof Button>, "variant">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t(`repayments.viewAccount.${ACCOUNT_ROUTES[product]}`)}
      onPress={() => navigation.dispatch(StackActions.popTo(ACCOUNT_ROUTES[product], { id: accountId }))}
    />
  );
}
