import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";

interface PayButtonProps {
  creditLineId: string;
  variant?: "primary" | "secondary";
}

export function PayButton({ creditLineId, variant }: PayButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t("repayments.pay")}
      requiresConnection
      onPress={() => navigation.navigate("Repay", { product: "credit", accountId: creditLineId })}
    />
  );
}
