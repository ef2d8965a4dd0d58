import type { Application } from "@lending/core/api/applications.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../api/use-me.ts";
import { Card } from "../../ui/card.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { PendingIllustration } from "../../ui/illustrations/states.tsx";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Caption } from "../../ui/text.tsx";
import { Timeline } from "../../ui/timeline.tsx";
import { CancelApplication } from "./cancel-application.tsx";
import { Disclosure } from "./disclosure.tsx";
import { isLoanApplication } from "./loan-application.ts";
import { MonthlyPaymentCard } from "./monthly-payment-card.tsx";
import { listTimelineSteps } from "./timeline-steps.ts";

export function SubmittedApplication({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <Stack>
        <EmptyState
          illustration={PendingIllustration}
          title={t("applications.submitted.title")}
          message={t("applications.submitted.message")}
        />
        <KycNotice />
        <Card>
          <Timeline steps={listTimelineSteps(t, application)} />
        </Card>
      </Stack>
      {isLoanApplication(application) ? (
        <>
          <MonthlyPaymentCard label={t("loans.terms.monthlyPayment")} request={application}>
            {application.store && <Caption>{application.store.name}</Caption>}
          </MonthlyPaymentCard>
          <Disclosure request={application} penaltyTerms={application} issuer={application.issuer} />
        </>
      ) : (
        <IssuerDetails issuer={application.issuer} />
      )}
      <CancelApplication id={application.id} />
    </ScreenBody>
  );
}

/** Approval needs a verified identity, so an application waits for it. */
function KycNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kycStatus = useMe().data?.kycStatus;
  if (kycStatus === "pending") return <Notice message={t("applications.submitted.kycPending")} />;
  if (kycStatus !== "rejected") return null;
  return (
    <Notice
      tone="caution"
      message={t("applications.submitted.kycRejected")}
      action={{
        label: t("products.ineligible.kycRejected.action"),
        onPress: () => navigation.navigate("Kyc"),
      }}
    />
  );
}
