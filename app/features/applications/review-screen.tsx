import type { ApplicationRequest } from "@lending/core/api/applications.ts";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { Screen } from "../../ui/screen.tsx";
import { OfferGate } from "../products/offer-gate.tsx";
import { CreditReview } from "./credit-review.tsx";
import { MOTORCYCLE_LOAN_DRAFT, PRODUCT_LOAN_DRAFT } from "./drafts.ts";
import { LoanReview } from "./loan-review.tsx";
import { useSubmitApplication } from "./queries.ts";
import type { Submission } from "./review-body.tsx";

export function ReviewScreen({ navigation, route: { params } }: ScreenProps<"ApplicationReview">): ReactNode {
  const { t } = useTranslation();
  const { mutate, reset, isPending, error } = useSubmitApplication();
  const drafts = { product: useDraft(PRODUCT_LOAN_DRAFT), moto: useDraft(MOTORCYCLE_LOAN_DRAFT) };

  // The customer leaves to resolve a refusal, so its error is stale when they return.
  useEffect(() => navigation.addListener("blur", reset), [navigation, reset]);

  function submitApplication(body: ApplicationRequest): void {
    mutate(
      { body },
      {
        onSuccess: ({ id }) => {
          // Back from the application must not reopen its form.
          navigation.popToTop();
          navigation.navigate("Application", { id });
          if (body.product !== "credit") drafts[body.product].discardDraft();
        },
      },
    );
  }

  const submission: Submission = { submitApplication, isPending, error };
  return (
    <Screen title={t("applications.review.title")}>
      {params.product === "credit" ? (
        <OfferGate product="credit">
          {(offer) => <CreditReview offer={offer} submission={submission} />}
        </OfferGate>
      ) : (
        <OfferGate product={params.product}>
          {(offer) => <LoanReview selection={params} offer={offer} submission={submission} />}
        </OfferGate>
      )}
    </Screen>
  );
}
