import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";

export function NotOffered(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody
      footer={
        <Button
          label={t("products.notOffered.action")}
          onPress={() => navigation.navigate("Tabs", { screen: "Products" }, { pop: true })}
        />
      }
    >
      <EmptyState
        illustration={EmptyIllustration}
        title={t("products.notOffered.title")}
        message={t("products.notOffered.message")}
      />
    </ScreenBody>
  );
}
