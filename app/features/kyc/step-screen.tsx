import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { useDraftForm } from "../../runtime/use-draft.ts";
import { Button } from "../../ui/button.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { AddressFields } from "./address-fields.tsx";
import { PhotoStep } from "./photo-step.tsx";
import { IdTypeField, PersonalFields, type ProfileFieldsProps, WorkFields } from "./profile-fields.tsx";
import { PROFILE_DRAFT } from "./profile-values.ts";
import { StepProgress } from "./step-progress.tsx";
import { type FormStepName, getNextStep } from "./steps.ts";

const STEP_FIELDS: Record<FormStepName, ComponentType<ProfileFieldsProps>> = {
  personal: PersonalFields,
  address: AddressFields,
  work: WorkFields,
  idType: IdTypeField,
};

export function StepScreen({ navigation, route }: ScreenProps<"KycStep">): ReactNode {
  const { t } = useTranslation();
  const { step, isChange = false } = route.params;

  function openNextStep(): void {
    const nextStep = getNextStep(step, isChange);
    if (nextStep) navigation.push("KycStep", { step: nextStep, isChange });
    else navigation.navigate("KycReview", undefined, { pop: true });
  }

  return (
    <Screen title={t(`kyc.step.${step}`)}>
      {step === "id" || step === "selfie" ? (
        <PhotoStep kind={step} onDone={openNextStep} />
      ) : (
        <FormStep step={step} onDone={openNextStep} />
      )}
    </Screen>
  );
}

function FormStep({ step, onDone }: { step: FormStepName; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useDraftForm(PROFILE_DRAFT);
  const Fields = STEP_FIELDS[step];
  return (
    <ScreenBody footer={<Button label={t("common.continue")} onPress={form.handleSubmit(onDone)} />}>
      <StepProgress step={step} />
      <Fields form={form} />
    </ScreenBody>
  );
}
