import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./button.tsx";
import { Stack } from "./layout.tsx";
import { ScrollArea } from "./scroll-area.tsx";
import { Heading } from "./text.tsx";
import { ColorScope, useTheme } from "./theme.tsx";
import { MOTION_DURATION_MS, RADIUS, SPACE } from "./tokens.ts";

const SLIDE_DISTANCE = 48;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ isOpen, title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  // A native modal would stay above a screen that a notification or a return link opens.
  const isFocused = useIsFocused();
  return (
    <Modal
      aria-label={title}
      visible={isOpen && isFocused}
      onRequestClose={onClose}
      animationType={isMotionReduced ? "none" : "fade"}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + SPACE.xl }]}
        />
        <ColorScope scope="page">
          <SlidingPanel>
            <ScrollArea>
              <View style={styles.header}>
                <Heading style={styles.title}>{title}</Heading>
                <IconButton icon={X} label={t("common.close")} onPress={onClose} />
              </View>
              <Stack gap="lg" style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
                {children}
              </Stack>
            </ScrollArea>
          </SlidingPanel>
        </ColorScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SlidingPanel({ children }: { children: ReactNode }): ReactNode {
  const { colors, isMotionReduced } = useTheme();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: MOTION_DURATION_MS, useNativeDriver: true }).start();
  }, [translateY]);
  return (
    <Animated.View style={[styles.panel, { backgroundColor: colors.surface, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 480,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: "hidden",
  },
  header: { flexDirection: "row", alignItems: "flex-start", padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1, paddingTop: SPACE.md },
  content: { paddingHorizontal: SPACE.lg },
});
