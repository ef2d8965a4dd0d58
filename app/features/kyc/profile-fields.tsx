import { checkFullName, EMPLOYMENT_TYPES, ID_TYPES, MAX_NAME_LENGTH } from "@lending/core/profile.ts";
import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../ui/form/choice-field.tsx";
import { Field } from "../../ui/form/field.tsx";
import { MoneyField } from "../../ui/form/money-field.tsx";
import { SelectField } from "../../ui/form/select-field.tsx";
import { BirthDateField } from "./birth-date-field.tsx";
import type { ProfileValues } from "./profile-values.ts";

export interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
}

export function PersonalFields({ form: { control } }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Field
        control={control}
        name="fullName"
        label={t("kyc.fullName")}
        hint={t("kyc.fullNameHint")}
        validate={checkFullName}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <BirthDateField control={control} />
    </>
  );
}

export function WorkFields({ form: { control } }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        control={control}
        name="employment"
        label={t("kyc.employment")}
        options={EMPLOYMENT_TYPES.map((value) => ({ value, label: t(`kyc.employmentTypes.${value}`) }))}
      />
      <MoneyField control={control} name="incomeText" label={t("kyc.income")} hint={t("kyc.incomeHint")} />
    </>
  );
}

export function IdTypeField({ form: { control } }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceField
      control={control}
      name="idType"
      label={t("kyc.idType")}
      hint={t("kyc.idTypeHint")}
      options={ID_TYPES.map((value) => ({ value, label: t(`kyc.idTypes.${value}`) }))}
    />
  );
}
