import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { Code } from "../../ui/code.tsx";
import { Divider, Split, Stack } from "../../ui/layout.tsx";
import { Row } from "../../ui/row.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { StatusChip } from "../../ui/status-chip.tsx";
import { Heading } from "../../ui/text.tsx";
import { Timeline } from "../../ui/timeline.tsx";
import { CancelApplication } from "./cancel-application.tsx";
import { Disclosure } from "./disclosure.tsx";
import type { LoanApplication } from "./loan-application.ts";
import { MonthlyPaymentCard } from "./monthly-payment-card.tsx";
import { RateChangeNotice } from "./rate-change-notice.tsx";
import { listTimelineSteps } from "./timeline-steps.ts";

interface ApprovedApplicationProps {
  application: LoanApplication;
  expiresAt: string;
}

export function ApprovedApplication({ application, expiresAt }: ApprovedApplicationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <Stack>
        {application.requestedQuote && (
          <RateChangeNotice
            title={t("applications.rateChange.approved")}
            previousRate={application.requestedRate}
            request={application}
          />
        )}
        <PurchaseCodeCard application={application} expiresAt={expiresAt} />
        <MonthlyPaymentCard label={t("loans.terms.monthlyPayment")} request={application} />
        <Card>
          <Timeline steps={listTimelineSteps(t, application)} />
        </Card>
      </Stack>
      <Disclosure request={application} penaltyTerms={application} issuer={application.issuer} />
      <CancelApplication id={application.id} />
    </ScreenBody>
  );
}

function PurchaseCodeCard({ application, expiresAt }: ApprovedApplicationProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchaseCode, store, amount, downPayment } = application;
  return (
    <Card>
      <Split>
        <Heading variant="strong">{t("applications.code.title")}</Heading>
        <StatusChip status="approved" />
      </Split>
      {purchaseCode !== null && <Code code={purchaseCode} expiresAt={expiresAt} />}
      <Divider />
      <Row label={t("loans.terms.store")} value={store?.name ?? t("applications.code.anyDealer")} />
      <Row label={t("applications.code.price")} value={amount} />
      <Row label={t("applications.code.downPayment")} value={downPayment} />
      {!store && (
        <Button
          variant="secondary"
          label={t("products.stores.find.moto")}
          onPress={() => navigation.navigate("PartnerStores", { accepts: "moto" })}
        />
      )}
    </Card>
  );
}
