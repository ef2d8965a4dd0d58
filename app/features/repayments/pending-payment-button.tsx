import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Caption } from "../../ui/text.tsx";
import type { PendingRepayment } from "./queries.ts";

/** Takes the place of a Pay button while the account has a pending repayment. */
export function PendingPaymentButton({
  repayment: { id, amount },
}: {
  repayment: PendingRepayment;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm">
      <Button label={t("repayments.pending.view")} onPress={() => navigation.navigate("Repayment", { id })} />
      <Caption align="center">{t("repayments.pending.summary", { amount })}</Caption>
    </Stack>
  );
}
