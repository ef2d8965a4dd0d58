import type { TimeDeposit } from "@lending/core/api/deposits.ts";
import type { Offer } from "@lending/core/api/offers.ts";
import { quoteDeposit } from "@lending/core/deposit/quote.ts";
import { type DepositTerms, getEarlyWithdrawalRate } from "@lending/core/deposit/terms.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ApiMutation } from "../../api/use-api-mutation.ts";
import { useToday } from "../../api/use-server-time.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { Button } from "../../ui/button.tsx";
import { HeroCard } from "../../ui/card.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { ProblemIllustration } from "../../ui/illustrations/states.tsx";
import { Stack } from "../../ui/layout.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Caption } from "../../ui/text.tsx";
import { OfferGate } from "../products/offer-gate.tsx";
import { DepositConditions } from "./deposit-conditions.tsx";
import { DEPOSIT_DRAFT } from "./draft.ts";
import { InterestCard } from "./interest-card.tsx";
import { useCreateDeposit } from "./queries.ts";

export function DepositReviewScreen({ navigation, route }: ScreenProps<"DepositReview">): ReactNode {
  const { t } = useTranslation();
  const { principal, termMonths } = route.params;
  const { discardDraft } = useDraft(DEPOSIT_DRAFT);
  const createDeposit = useCreateDeposit();

  function openDeposit({ id }: TimeDeposit): void {
    navigation.popToTop();
    navigation.navigate("Deposit", { id });
    discardDraft();
  }

  return (
    <Screen title={t("deposits.review.title")}>
      <OfferGate product="deposit">
        {(offer) => {
          const offeredTerm = offer.rates.find((rate) => rate.termMonths === termMonths);
          if (!offeredTerm) return <TermNotOffered onChange={() => navigation.goBack()} />;
          const terms = { principal, ...offeredTerm };
          return (
            <DepositReview
              offer={offer}
              terms={terms}
              mutation={createDeposit}
              onChange={() => navigation.goBack()}
              onConfirm={() => createDeposit.mutate({ body: terms }, { onSuccess: openDeposit })}
            />
          );
        }}
      </OfferGate>
    </Screen>
  );
}

interface DepositReviewProps {
  offer: Offer<"deposit">;
  terms: DepositTerms;
  mutation: ApiMutation<"POST /deposits">;
  onChange: () => void;
  onConfirm: () => void;
}

function DepositReview({ offer, terms, mutation, onChange, onConfirm }: DepositReviewProps): ReactNode {
  const { t } = useTranslation();
  const quote = quoteDeposit(terms, useToday());
  return (
    <ScreenBody
      footer={
        <Button
          label={t("deposits.review.confirm")}
          requiresConnection
          isBusy={mutation.isPending}
          onPress={onConfirm}
        />
      }
    >
      <Stack>
        <ErrorNotice error={mutation.error} onRetry={onConfirm} />
        <HeroCard>
          <HeroAmount label={t("deposits.review.youGet", { day: quote.maturesAt })} amount={quote.total} />
          <Caption>{t("deposits.review.ifFundedToday", { count: terms.termMonths })}</Caption>
        </HeroCard>
        <InterestCard interest={quote} totalLabel={t("deposits.totalAtMaturity")} />
        <Button variant="text" label={t("deposits.review.change")} onPress={onChange} />
      </Stack>
      <DepositConditions
        issuer={offer.issuer}
        earlyWithdrawalRate={getEarlyWithdrawalRate(offer.earlyWithdrawalRate, terms.annualRate)}
      />
    </ScreenBody>
  );
}

function TermNotOffered({ onChange }: { onChange: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody footer={<Button label={t("deposits.review.change")} onPress={onChange} />}>
      <EmptyState illustration={ProblemIllustration} message={t("refusals.term_not_offered")} />
    </ScreenBody>
  );
}
