import type { Application } from "@lending/core/api/applications.ts";
import type { TFunction } from "i18next";
import type { TimelineStep } from "../../ui/timeline.tsx";
import { isLoanApplication } from "./loan-application.ts";

/** What has happened to an application, then what comes next or what ended it. */
export function listTimelineSteps(t: TFunction, application: Application): TimelineStep[] {
  const { status, createdAt, decidedAt } = application;
  const steps: TimelineStep[] = [
    { state: "done", title: t("applications.timeline.submitted"), detail: describeTime(t, createdAt) },
  ];
  if (decidedAt && status !== "rejected") {
    steps.push({
      state: "done",
      title: t("applications.timeline.approved"),
      detail: describeTime(t, decidedAt),
    });
  }
  return [...steps, ...listRemainingSteps(t, application)];
}

function listRemainingSteps(t: TFunction, application: Application): TimelineStep[] {
  const { status, closedAt } = application;
  const kind = isLoanApplication(application) ? "loan" : "line";
  const nextStep = {
    title: t(`applications.timeline.${kind}.next`),
    detail: t(`applications.timeline.${kind}.nextDetail`),
  };
  switch (status) {
    case "draft":
    case "submitted":
      return [
        {
          state: "current",
          title: t("applications.timeline.review"),
          detail: t("applications.timeline.reviewDetail"),
        },
        { state: "upcoming", ...nextStep },
      ];
    case "approved":
      return [{ state: "current", ...nextStep }];
    case "converted":
      return [
        {
          state: "done",
          title: t(`applications.timeline.${kind}.converted`),
          detail: describeTime(t, closedAt),
        },
      ];
    case "rejected":
    case "expired":
    case "cancelled":
      return [{ state: "stopped", title: t(`common.status.${status}`), detail: describeTime(t, closedAt) }];
  }
}

function describeTime(t: TFunction, instant: string | null): string | undefined {
  return instant === null ? undefined : t("applications.timeline.time", { instant });
}
