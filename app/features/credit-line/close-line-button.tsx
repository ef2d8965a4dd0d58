import type { CreditLine } from "@lending/core/api/credit-line.ts";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Confirmation } from "../../ui/confirmation.tsx";
import { useCloseCreditLine } from "./queries.ts";

export function CloseLineButton({ line: { id, status, payoff } }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeLine = useCloseCreditLine();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPayoff(): void {
    setIsSheetOpen(false);
    navigation.navigate("Repay", { product: "credit", accountId: id, isPayoff: true });
  }

  function returnToLine(): void {
    setIsSheetOpen(false);
    navigation.goBack();
  }

  if (status === "closed") return null;
  return (
    <>
      <Button variant="danger" label={t("creditLine.close.action")} onPress={() => setIsSheetOpen(true)} />
      {payoff > 0 ? (
        <Confirmation
          isOpen={isSheetOpen}
          title={t("creditLine.close.payFirst")}
          message={t("refusals.line_has_balance", { payoff })}
          confirmLabel={t("repayments.line.payoff")}
          onConfirm={openPayoff}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : (
        <Confirmation
          isOpen={isSheetOpen}
          isDestructive
          title={t("creditLine.close.title")}
          message={t("creditLine.close.message")}
          confirmLabel={t("creditLine.close.confirm")}
          mutation={closeLine}
          onConfirm={() => closeLine.mutate({}, { onSuccess: returnToLine })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
