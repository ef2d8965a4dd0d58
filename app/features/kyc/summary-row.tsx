import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LinkButton } from "../../ui/button.tsx";
import { readAmount } from "../../ui/form/money-field.tsx";
import { Split } from "../../ui/layout.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { SPACE } from "../../ui/tokens.ts";
import { formatArea } from "./areas.ts";
import { parseBirthDate, type ProfileValues } from "./profile-values.ts";
import type { FormStepName } from "./steps.ts";

interface SummaryRowProps {
  step: FormStepName;
  values: ProfileValues;
  /** Adds a Change link. */
  onChange?: () => void;
}

/** The answers to one step, as a row of a `ListCard`. */
export function SummaryRow({ step, values, onChange }: SummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`kyc.step.${step}`);
  const { answer, detail } = describeAnswers(t, values)[step];
  return (
    <Split style={styles.row}>
      <View accessible style={styles.text}>
        <Caption>{title}</Caption>
        <Text variant="strong">{answer || t("kyc.review.missing")}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {onChange && (
        <LinkButton
          label={t("common.change")}
          accessibleName={t("kyc.review.change", { title })}
          onPress={onChange}
        />
      )}
    </Split>
  );
}

function describeAnswers(
  t: TFunction,
  values: ProfileValues,
): Record<FormStepName, { answer: string | null; detail?: string }> {
  const { fullName, region, city, barangay, street, employment, idType } = values;
  const birthDate = parseBirthDate(values.birthDate);
  const income = readAmount(values.incomeText);
  const areas = [barangay, city, region].filter((area) => area !== null);
  return {
    personal: { answer: fullName, detail: birthDate && t("kyc.review.born", { birthDate }) },
    address: { answer: street, detail: areas.map(formatArea).join(", ") },
    work: {
      answer: employment && t(`kyc.employmentTypes.${employment}`),
      detail: income === undefined ? undefined : t("kyc.review.income", { income }),
    },
    idType: { answer: idType && t(`kyc.idTypes.${idType}`) },
  };
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  text: { flexShrink: 1 },
});
