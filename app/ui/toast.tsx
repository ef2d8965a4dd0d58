import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { Icon } from "./icon.tsx";
import { Inline } from "./layout.tsx";
import { Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { MOTION_DURATION_MS, RADIUS, SPACE } from "./tokens.ts";

const VISIBILITY_MS = { success: 2500, error: 5000 };

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function showToast(type: "success" | "error", message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const { isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACE.sm}
      animationConfig={{ type: "timing", duration: isMotionReduced ? 0 : MOTION_DURATION_MS }}
    />
  );
}

function ToastMessage({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const { colors } = useTheme();
  return (
    <Inline
      role="alert"
      aria-hidden={!isVisible}
      gap="md"
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Icon icon={type === "error" ? TriangleAlert : CircleCheck} color="canvas" size={20} />
      <Text variant="label" color="canvas">
        {text1}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  toast: {
    // The toast covers the header, whose buttons must stay usable.
    pointerEvents: "none",
    width: "92%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
  },
});
