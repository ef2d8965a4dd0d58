import type { Application } from "@lending/core/api/applications.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import {
  EmptyIllustration,
  PendingIllustration,
  SearchIllustration,
} from "../../ui/illustrations/states.tsx";
import { Stack } from "../../ui/layout.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Timeline } from "../../ui/timeline.tsx";
import { ReviewerNote } from "../kyc/reviewer-note.tsx";
import { listTimelineSteps } from "./timeline-steps.ts";
import { useApplyAgain } from "./use-apply-again.ts";

const ILLUSTRATIONS = {
  rejected: SearchIllustration,
  expired: PendingIllustration,
  cancelled: EmptyIllustration,
};

interface EndedApplicationProps {
  application: Application;
  status: "rejected" | "expired" | "cancelled";
}

export function EndedApplication({ application, status }: EndedApplicationProps): ReactNode {
  const { t } = useTranslation();
  const applyAgain = useApplyAgain(application);
  return (
    <ScreenBody
      footer={<Button requiresConnection label={t("applications.applyAgain")} onPress={applyAgain} />}
    >
      <Stack>
        <EmptyState
          illustration={ILLUSTRATIONS[status]}
          title={t(`applications.${status}.title`)}
          message={t(`applications.${status}.message`)}
        />
        <ReviewerNote note={application.reviewNote} />
        <Card>
          <Timeline steps={listTimelineSteps(t, { ...application, status })} />
        </Card>
      </Stack>
    </ScreenBody>
  );
}
