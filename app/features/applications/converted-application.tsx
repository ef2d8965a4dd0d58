import type { Application } from "@lending/core/api/applications.ts";
import { StackActions, useNavigation } from "@react-navigation/native";
import Percent from "lucide-react-native/icons/percent";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACCOUNT_ROUTES } from "../../navigation/account-routes.ts";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { SuccessIllustration } from "../../ui/illustrations/states.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Timeline } from "../../ui/timeline.tsx";
import { isLoanApplication } from "./loan-application.ts";
import { listTimelineSteps } from "./timeline-steps.ts";

export function ConvertedApplication({
  application,
  accountId,
}: {
  application: Application;
  accountId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = isLoanApplication(application) ? "loan" : "line";
  const { monthlyRate: rate, requestedRate: previousRate } = application;
  return (
    <ScreenBody
      footer={
        <Button
          label={t(`applications.converted.${kind}.action`)}
          onPress={() =>
            navigation.dispatch(StackActions.replace(ACCOUNT_ROUTES[application.product], { id: accountId }))
          }
        />
      }
    >
      <Stack>
        <EmptyState
          illustration={SuccessIllustration}
          title={t(`applications.converted.${kind}.title`)}
          message={t(`applications.converted.${kind}.message`)}
        />
        {kind === "line" && rate && previousRate && rate !== previousRate && (
          <Notice
            tone="caution"
            icon={Percent}
            title={t("applications.rateChange.approved")}
            message={t("applications.rateChange.lineComparison", { rate, previousRate })}
          />
        )}
        <Card>
          <Timeline steps={listTimelineSteps(t, application)} />
        </Card>
      </Stack>
    </ScreenBody>
  );
}
