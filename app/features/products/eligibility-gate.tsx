import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../api/use-me.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import type { Illustration } from "../../ui/illustrations/canvas.tsx";
import { IdentityIllustration, LocationIllustration } from "../../ui/illustrations/onboarding.tsx";
import { PendingIllustration } from "../../ui/illustrations/states.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { ReviewerNote } from "../kyc/reviewer-note.tsx";
import { findIneligibility, type Ineligibility } from "./eligibility.ts";

const ILLUSTRATIONS: Record<Ineligibility, Illustration> = {
  kycMissing: IdentityIllustration,
  kycRejected: IdentityIllustration,
  kycPending: PendingIllustration,
  locationBlocked: LocationIllustration,
};

interface EligibilityGateProps {
  /** By default a KYC submission that is still pending is enough. */
  needsVerified?: boolean;
  children: ReactNode;
}

/** Replaces a screen's body with the reason that the server would refuse the customer, and how to resolve it. */
export function EligibilityGate({ needsVerified = false, children }: EligibilityGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user } = useMe();
  const reason = user && findIneligibility(user, needsVerified);
  if (!reason) return children;

  const actions: Record<Ineligibility, () => void> = {
    kycMissing: () => navigation.navigate("Kyc"),
    kycRejected: () => navigation.navigate("Kyc"),
    kycPending: () => navigation.goBack(),
    locationBlocked: () => navigation.navigate("LocationCheck"),
  };
  return (
    <ScreenBody
      footer={<Button label={t(`products.ineligible.${reason}.action`)} onPress={actions[reason]} />}
    >
      <EmptyState
        illustration={ILLUSTRATIONS[reason]}
        title={t(`products.ineligible.${reason}.title`)}
        message={t(`products.ineligible.${reason}.message`)}
      >
        {reason === "kycRejected" && <ReviewerNote note={user.reviewNote} />}
      </EmptyState>
    </ScreenBody>
  );
}
