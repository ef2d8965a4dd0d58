import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Progress } from "../../ui/progress.tsx";
import { KYC_STEPS, type KycStep } from "./steps.ts";

export function StepProgress({ step }: { step: KycStep }): ReactNode {
  const { t } = useTranslation();
  const stepNumber = KYC_STEPS.indexOf(step) + 1;
  const stepCount = KYC_STEPS.length;
  return <Progress value={stepNumber} max={stepCount} label={t("kyc.progress", { stepNumber, stepCount })} />;
}
