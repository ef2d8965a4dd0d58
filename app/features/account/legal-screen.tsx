import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { IssuerList } from "./issuer-list.tsx";

export function LegalScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("account.legal.title")}>
      <ScreenBody>
        <Text>{t("account.legal.platform")}</Text>
        <IssuerList />
        <Caption>{t("account.legal.heldProducts")}</Caption>
      </ScreenBody>
    </Screen>
  );
}
