import { MAX_MOTO_TERM_MONTHS, MIN_MOTO_TERM_MONTHS } from "@lending/core/loan/request.ts";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { IconButton } from "../../ui/button.tsx";
import { Inline, Split, Stack } from "../../ui/layout.tsx";
import { Pills } from "../../ui/pills.tsx";
import { Text } from "../../ui/text.tsx";

const COMMON_TERM_OPTIONS = [12, 18, 24, 30, 36].map((value) => ({ value, label: String(value) }));

interface TermPickerProps {
  termMonths: number;
  onChange: (termMonths: number) => void;
}

/** A motorcycle loan's term: a pill for each common term, and a stepper for the months between them. */
export function TermPicker({ termMonths, onChange }: TermPickerProps): ReactNode {
  const { t } = useTranslation();
  const label = t("applications.motoForm.term");

  function stepTerm(stepMonths: 1 | -1): void {
    const count = termMonths + stepMonths;
    onChange(count);
    AccessibilityInfo.announceForAccessibility(t("common.months", { count }));
  }

  return (
    <Stack gap="sm">
      <Split>
        <Text variant="strong">{label}</Text>
        <Inline>
          <IconButton
            icon={Minus}
            label={t("applications.motoForm.shorterTerm")}
            isDisabled={termMonths <= MIN_MOTO_TERM_MONTHS}
            onPress={() => stepTerm(-1)}
          />
          <Text variant="heading">{termMonths}</Text>
          <IconButton
            icon={Plus}
            label={t("applications.motoForm.longerTerm")}
            isDisabled={termMonths >= MAX_MOTO_TERM_MONTHS}
            onPress={() => stepTerm(1)}
          />
        </Inline>
      </Split>
      <Pills label={label} options={COMMON_TERM_OPTIONS} value={termMonths} onChange={onChange} />
    </Stack>
  );
}
