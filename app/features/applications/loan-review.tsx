import type { Offer } from "@lending/core/api/offers.ts";
import type { LoanType } from "@lending/core/loan/facts.ts";
import { quoteLoan } from "@lending/core/loan/quote.ts";
import { toLoanTerms } from "@lending/core/loan/request.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import { LinkButton } from "../../ui/button.tsx";
import { ListCard } from "../../ui/card.tsx";
import { Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Notice } from "../../ui/notice.tsx";
import { Disclosure } from "./disclosure.tsx";
import { applyOfferedRate, type LoanSelection, toApplicationRequest } from "./loan-selection.ts";
import { MonthlyPaymentCard } from "./monthly-payment-card.tsx";
import { QuoteTotals } from "./quote-figures.tsx";
import { RateChangeNotice } from "./rate-change-notice.tsx";
import { ReviewBody, type Submission } from "./review-body.tsx";

interface LoanReviewProps {
  selection: LoanSelection;
  offer: Offer<LoanType>;
  submission: Submission;
}

export function LoanReview({ selection, offer, submission }: LoanReviewProps): ReactNode {
  const { t } = useTranslation();
  const request = applyOfferedRate(selection.request, offer);
  const previousRate = selection.request.monthlyRate;
  return (
    <ReviewBody
      // A new rate remounts the body, which scrolls it back to the notice.
      key={request.monthlyRate}
      request={toApplicationRequest({ ...selection, request })}
      submission={submission}
      rateChange={
        previousRate !== request.monthlyRate && (
          <RateChangeNotice
            title={t("applications.rateChange.offered")}
            previousRate={previousRate}
            request={request}
          />
        )
      }
    >
      <Stack>
        <MonthlyPaymentCard label={t("loans.terms.monthlyPayment")} request={request}>
          <QuoteTotals quote={quoteLoan(toLoanTerms(request))} downPayment={request.downPayment} />
        </MonthlyPaymentCard>
        <Answers selection={selection} />
        <Notice message={t("applications.review.noObligation")} />
      </Stack>
      <Disclosure request={request} penaltyTerms={offer} issuer={offer.issuer} />
    </ReviewBody>
  );
}

function Answers({ selection }: { selection: LoanSelection }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { request } = selection;
  return (
    <ListCard>
      <ListRow
        title={format.money(request.amount)}
        subtitle={t("applications.review.plan", {
          downPayment: request.downPayment,
          termMonths: request.termMonths,
        })}
        trailing={
          <LinkButton
            label={t("common.change")}
            accessibleName={t("applications.review.changePlan")}
            onPress={() => navigation.goBack()}
          />
        }
      />
      {selection.product === "product" && (
        <ListRow
          title={selection.store.name}
          subtitle={selection.store.city}
          trailing={
            <LinkButton
              label={t("common.change")}
              accessibleName={t("applications.review.changeStore")}
              onPress={() => navigation.navigate("StoreSearch", { request })}
            />
          }
        />
      )}
    </ListCard>
  );
}
