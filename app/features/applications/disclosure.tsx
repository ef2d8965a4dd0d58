import type { Issuer } from "@lending/core/api/offers.ts";
import type { PenaltyTerms, ScheduleRow } from "@lending/core/loan/facts.ts";
import { quoteLoan } from "@lending/core/loan/quote.ts";
import { type LoanRequest, toLoanTerms } from "@lending/core/loan/request.ts";
import { addDueDates, getRowAmount } from "@lending/core/loan/schedule.ts";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../api/use-server-time.ts";
import { ListCard } from "../../ui/card.tsx";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Section } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Row } from "../../ui/row.tsx";
import { Sheet } from "../../ui/sheet.tsx";
import { Text } from "../../ui/text.tsx";
import { LoanCosts } from "../loans/loan-costs.tsx";

interface DisclosureProps {
  request: LoanRequest;
  penaltyTerms: PenaltyTerms;
  issuer: Issuer;
}

/** Every cost and term of a loan that has not started. */
export function Disclosure({ request, penaltyTerms, issuer }: DisclosureProps): ReactNode {
  const { t } = useTranslation();
  const quote = quoteLoan(toLoanTerms(request));
  return (
    <Section title={t("applications.disclosure.title")}>
      <LoanCosts request={request} quote={quote} penaltyTerms={penaltyTerms} />
      <SchedulePreview schedule={quote.schedule} />
      <IssuerDetails issuer={issuer} />
    </Section>
  );
}

function SchedulePreview({ schedule }: { schedule: readonly ScheduleRow[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={Calendar}
          title={t("loans.schedule.title")}
          subtitle={t("applications.disclosure.scheduleHint")}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <Sheet isOpen={isOpen} title={t("loans.schedule.title")} onClose={() => setIsOpen(false)}>
        <Text>{t("applications.disclosure.scheduleNote")}</Text>
        {addDueDates(schedule, today).map((row) => (
          <Row
            key={row.seq}
            isTotal
            label={t("loans.schedule.numberAndDate", { seq: row.seq, dueDate: row.dueDate })}
            hint={t("applications.disclosure.includedInterest", { interest: row.interest })}
            value={getRowAmount(row)}
          />
        ))}
      </Sheet>
    </>
  );
}
