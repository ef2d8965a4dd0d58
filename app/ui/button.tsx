import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useIsOnline } from "../api/use-is-online.ts";
import { Icon } from "./icon.tsx";
import { Stack } from "./layout.tsx";
import { Caption, Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { type ColorName, MIN_HEIGHT, RADIUS, SPACE } from "./tokens.ts";
import { Touchable } from "./touchable.tsx";

type ButtonVariant = "primary" | "secondary" | "text" | "danger";

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  pressedBackground?: ColorName;
}

const BUTTON_COLORS: Record<ButtonVariant | "disabled", ButtonColors> = {
  primary: { foreground: "onAction", background: "action", pressedBackground: "actionPressed" },
  secondary: { foreground: "action", background: "actionTint", pressedBackground: "hairline" },
  text: { foreground: "action", pressedBackground: "actionTint" },
  danger: { foreground: "danger", background: "dangerTint", pressedBackground: "hairline" },
  disabled: { foreground: "textMuted", background: "sunken" },
};

interface ButtonProps {
  label: string;
  /** May return a promise, such as that of a form's `handleSubmit`. */
  onPress: () => unknown;
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Disables the button, and is shown under it. Invalid input never disables a button. */
  disabledReason?: string;
  /** Disables the button while offline, with that as the reason. */
  requiresConnection?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  disabledReason,
  requiresConnection = false,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const reason = requiresConnection && !isOnline ? t("common.offline.actionDisabled") : disabledReason;
  const { foreground, ...backgrounds } = BUTTON_COLORS[reason ? "disabled" : variant];
  return (
    <Stack gap="sm">
      <Touchable
        {...backgrounds}
        aria-busy={isBusy}
        accessibilityHint={reason}
        disabled={isBusy || Boolean(reason)}
        onPress={() => onPress()}
        style={styles.button}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {!isBusy && icon && <Icon icon={icon} color={foreground} size={20} />}
        <Text variant="strong" color={foreground} align="center">
          {label}
        </Text>
      </Touchable>
      {reason !== undefined && <Caption align="center">{reason}</Caption>}
    </Stack>
  );
}

interface LinkButtonProps {
  label: string;
  /** The full name, where `label` alone is ambiguous: "Change the store" for "Change". */
  accessibleName?: string;
  icon?: LucideIcon;
  /** Disables the link while offline. */
  requiresConnection?: boolean;
  onPress: () => unknown;
}

/** A compact action inside a row or a notice. Its text lines up with the content around it. */
export function LinkButton({
  label,
  accessibleName,
  icon,
  requiresConnection = false,
  onPress,
}: LinkButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDisabled = requiresConnection && !isOnline;
  const color = isDisabled ? "textMuted" : "action";
  return (
    <Touchable
      aria-label={accessibleName}
      accessibilityHint={isDisabled ? t("common.offline.actionDisabled") : undefined}
      disabled={isDisabled}
      pressedBackground="hairline"
      onPress={() => onPress()}
      style={styles.link}
    >
      {icon && <Icon icon={icon} color={color} size={20} />}
      <Text variant="strong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, isDisabled = false, onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.iconButton}>
      <Icon icon={icon} color={isDisabled ? "hairline" : "text"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_HEIGHT.control,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
  },
  link: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  iconButton: { alignItems: "center", borderRadius: RADIUS.full },
});
