import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { SuccessIllustration } from "../../ui/illustrations/states.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";

export function NothingToPay(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
      <EmptyState illustration={SuccessIllustration} message={t("refusals.nothing_to_pay")} />
    </ScreenBody>
  );
}
