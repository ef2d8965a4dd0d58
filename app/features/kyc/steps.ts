import type { PhotoKind } from "@lending/core/api/kyc.ts";
import type { Day } from "@lending/core/day.ts";
import { parseAddress, parsePersonalDetails, parseWork, type ProfileValues } from "./profile-values.ts";

export const FORM_STEPS = ["personal", "address", "work", "idType"] as const;
export type FormStepName = (typeof FORM_STEPS)[number];

export const KYC_STEPS = [...FORM_STEPS, "id", "selfie"] as const;
export type KycStep = (typeof KYC_STEPS)[number];

export function findIncompleteStep(
  values: ProfileValues,
  uploadedPhotos: Record<PhotoKind, boolean>,
  today: Day,
): KycStep | undefined {
  const isComplete: Record<KycStep, boolean> = {
    personal: parsePersonalDetails(values, today) !== undefined,
    address: parseAddress(values) !== undefined,
    work: parseWork(values) !== undefined,
    idType: values.idType !== null,
    ...uploadedPhotos,
  };
  return KYC_STEPS.find((step) => !isComplete[step]);
}

/** Undefined when the review is next. A change of ID type continues to its photo, so that the two match. */
export function getNextStep(step: KycStep, isChange: boolean): KycStep | undefined {
  if (isChange && step !== "idType") return undefined;
  return KYC_STEPS[KYC_STEPS.indexOf(step) + 1];
}
