import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { LockedPhoneIllustration } from "../../ui/illustrations/onboarding.tsx";
import { SuccessIllustration } from "../../ui/illustrations/states.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { useSignOutOthers } from "./queries.ts";

export function OtherPhonesScreen({ navigation }: ScreenProps<"OtherPhones">): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error } = useSignOutOthers();
  const signOutOthers = (): void => mutate({});
  return (
    <Screen>
      {isSuccess ? (
        <ScreenBody footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
          <EmptyState
            illustration={SuccessIllustration}
            title={t("account.otherPhones.doneTitle")}
            message={t("account.otherPhones.doneMessage")}
          />
        </ScreenBody>
      ) : (
        <ScreenBody
          footer={
            <Button
              label={t("account.otherPhones.action")}
              requiresConnection
              isBusy={isPending}
              onPress={signOutOthers}
            />
          }
        >
          <EmptyState
            illustration={LockedPhoneIllustration}
            title={t("account.otherPhones.title")}
            message={t("account.otherPhones.message")}
          >
            <ErrorNotice error={error} onRetry={signOutOthers} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}
