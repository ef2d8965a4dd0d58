import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";

export function NewDepositButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t("deposits.startNew")}
      onPress={() => navigation.dispatch(StackActions.replace("DepositForm"))}
    />
  );
}
