import type { Application } from "@lending/core/api/applications.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHasPassed } from "../../api/use-server-time.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { Loaded } from "../../ui/loaded.tsx";
import { Screen } from "../../ui/screen.tsx";
import { ApprovedApplication } from "./approved-application.tsx";
import { ConvertedApplication } from "./converted-application.tsx";
import { EndedApplication } from "./ended-application.tsx";
import { isLoanApplication, type LoanApplication } from "./loan-application.ts";
import { useApplication } from "./queries.ts";
import { SubmittedApplication } from "./submitted-application.tsx";

/** An application for a loan or the credit line. That of a deposit is shown as the deposit itself. */
export function ApplicationScreen({ route }: ScreenProps<"Application">): ReactNode {
  const { t } = useTranslation();
  const query = useApplication(route.params.id);
  return (
    <Screen title={query.data ? t(`common.product.${query.data.product}`) : t("applications.title")}>
      <Loaded query={query}>{(application) => <ApplicationDetail application={application} />}</Loaded>
    </Screen>
  );
}

function ApplicationDetail({ application }: { application: Application }): ReactNode {
  const { status, accountId, codeExpiresAt } = application;
  if (status === "rejected" || status === "expired" || status === "cancelled") {
    return <EndedApplication application={application} status={status} />;
  }
  if (status === "converted" && accountId) {
    return <ConvertedApplication application={application} accountId={accountId} />;
  }
  if (status === "approved" && codeExpiresAt && isLoanApplication(application)) {
    return <ExpiringApplication application={application} expiresAt={codeExpiresAt} />;
  }
  return <SubmittedApplication application={application} />;
}

/** Expires by the clock, so that the code disappears on time without a signal. */
function ExpiringApplication({
  application,
  expiresAt,
}: {
  application: LoanApplication;
  expiresAt: string;
}): ReactNode {
  const hasExpired = useHasPassed(expiresAt);
  if (!hasExpired) return <ApprovedApplication application={application} expiresAt={expiresAt} />;
  return <EndedApplication application={{ ...application, closedAt: expiresAt }} status="expired" />;
}
