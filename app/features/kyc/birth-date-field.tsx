import { checkBirthDate, MIN_AGE_YEARS } from "@lending/core/profile.ts";
import { type ReactNode, useRef } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useToday } from "../../api/use-server-time.ts";
import { useFormat } from "../../i18n/use-format.ts";
import { FieldFrame } from "../../ui/form/field-frame.tsx";
import { Input, type InputInstance } from "../../ui/form/input.tsx";
import { useField, type ValidationResult } from "../../ui/form/use-field.ts";
import { Stack } from "../../ui/layout.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { type BirthDateText, parseBirthDate, type ProfileValues } from "./profile-values.ts";

/** Month first, as dates are written in the Philippines. */
const DATE_PARTS = [
  { name: "month", placeholder: "MM" },
  { name: "day", placeholder: "DD" },
  { name: "year", placeholder: "YYYY" },
] as const;

export function BirthDateField({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const format = useFormat();
  const today = useToday();
  const monthRef = useRef<InputInstance>(null);

  function validateBirthDate(text: BirthDateText): ValidationResult {
    const day = parseBirthDate(text);
    return day ? checkBirthDate(day, today) : { code: "birth_date_invalid" };
  }

  const { value, error, setValue, frameRef, scrollToField } = useField(
    { control, name: "birthDate", validate: validateBirthDate },
    () => monthRef.current?.focus(),
  );
  const birthDate = parseBirthDate(value);
  return (
    <FieldFrame
      ref={frameRef}
      label={t("kyc.birthDate")}
      hint={t("kyc.birthDateHint", { minAge: MIN_AGE_YEARS })}
      error={error}
    >
      <Stack style={!isStacked && styles.row}>
        {DATE_PARTS.map(({ name, placeholder }) => (
          <Stack key={name} gap="xs" style={!isStacked && styles.part}>
            <Text aria-hidden variant="label">
              {t(`kyc.dateParts.${name}`)}
            </Text>
            <Input
              ref={name === "month" ? monthRef : undefined}
              aria-label={t(`kyc.dateParts.${name}`)}
              placeholder={placeholder}
              inputMode="numeric"
              maxLength={placeholder.length}
              isInvalid={error !== undefined}
              value={value[name]}
              onChangeText={(text) => setValue({ ...value, [name]: text.trim() })}
              onFocus={scrollToField}
            />
          </Stack>
        ))}
      </Stack>
      {/* The date in words exposes a swapped month and day. */}
      {birthDate && <Caption>{format.longDay(birthDate)}</Caption>}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  part: { flex: 1 },
});
