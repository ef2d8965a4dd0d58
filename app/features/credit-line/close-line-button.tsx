import type { CreditLine } from "@lending/core/api/credit-line.ts";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Confirmation } from "../../ui/confirmation.tsx";
import { useCloseCreditLine } from "./queries.ts";

export function CloseLineButton({ line: { status, payoff } }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeLine = useCloseCreditLine();
  const [isConfirming, setIsConfirming] = useState(false);

  function returnToLine(): void {
    setIsConfirming(false);
    navigation.goBack();
  }

  if (status === "closed") return null;
  return (
    <>
      <Button
        variant="danger"
        label={t("creditLine.close.action")}
        disabledReason={payoff > 0 ? t("refusals.line_has_balance", { payoff }) : undefined}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <Confirmation
        isOpen={isConfirming}
        isDestructive
        title={t("creditLine.close.title")}
        message={t("creditLine.close.message")}
        confirmLabel={t("creditLine.close.confirm")}
        mutation={closeLine}
        onConfirm={() => closeLine.mutate({}, { onSuccess: returnToLine })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
