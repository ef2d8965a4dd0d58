import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { useDevice } from "../../runtime/contexts.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { LocationIllustration } from "../../ui/illustrations/onboarding.tsx";
import { SearchIllustration } from "../../ui/illustrations/states.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { useCheckLocation } from "./queries.ts";

export function LocationCheckScreen({ navigation }: ScreenProps<"LocationCheck">): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const { mutate: checkLocation, data: outcome, isPending, error } = useCheckLocation();
  // The customer has already tapped "Check my location again" to get here.
  useEffect(() => checkLocation(), [checkLocation]);

  const status = outcome ?? (error ? "failed" : "checking");
  const isUnblocked = status === "inPhilippines";
  return (
    <Screen title={t("account.location.title")}>
      <ScreenBody
        footer={
          isUnblocked ? (
            <Button label={t("common.continue")} onPress={() => navigation.goBack()} />
          ) : (
            <Button
              label={t("account.location.checkAgain")}
              requiresConnection
              isBusy={isPending}
              onPress={checkLocation}
            />
          )
        }
      >
        <EmptyState
          illustration={isUnblocked ? LocationIllustration : SearchIllustration}
          title={t(`account.location.${status}.title`)}
          message={t(`account.location.${status}.message`)}
        >
          {status === "unknown" && (
            <Button variant="secondary" label={t("common.openSettings")} onPress={openSettings} />
          )}
          <ErrorNotice error={error} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
