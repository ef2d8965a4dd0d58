import type { Screens } from "../../navigation/params.ts";
import { KycScreen } from "./kyc-screen.tsx";
import { ReviewScreen } from "./review-screen.tsx";
import { StepScreen } from "./step-screen.tsx";
import type { KycStep } from "./steps.ts";

export type KycParams = {
  Kyc: undefined;
  /** `isChange` returns to the review afterwards. */
  KycStep: { step: KycStep; isChange?: boolean };
  KycReview: undefined;
};

export const kycScreens: Screens<KycParams> = {
  Kyc: KycScreen,
  KycStep: StepScreen,
  KycReview: ReviewScreen,
};
