import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./button.tsx";
import { Inline } from "./layout.tsx";
import { Heading } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { MIN_HEIGHT, SPACE } from "./tokens.ts";

const ScrollingTitleContext = createContext<string | undefined>(undefined);

interface ScreenProps {
  title?: string;
  /** A control at the end of the header, usually an `IconButton`. */
  headerAction?: ReactNode;
  /** A `ScreenBody`, a `PagedList`, or a `Loaded` around one. */
  children: ReactNode;
}

/** The frame and the header of a route. */
export function Screen({ title, headerAction, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isUnpinned } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const hasBackButton = useNavigationState(
    (state) => state.type === "stack" && state.routes[0]?.key !== route.key,
  );
  const isTitleScrolling = isUnpinned && hasBackButton;
  return (
    <ScreenFrame>
      <Inline gap="xs" style={styles.header}>
        {hasBackButton && (
          <IconButton icon={ArrowLeft} label={t("common.back")} onPress={() => navigation.goBack()} />
        )}
        <View style={[styles.fill, !hasBackButton && styles.leadingTitle]}>
          {title !== undefined && !isTitleScrolling && (
            <Heading variant={hasBackButton ? "heading" : "title"}>{title}</Heading>
          )}
        </View>
        {headerAction}
      </Inline>
      <ScrollingTitleContext value={isTitleScrolling ? title : undefined}>{children}</ScrollingTitleContext>
    </ScreenFrame>
  );
}

/** The screen's title, when the text is too large for it to fit beside the back button. */
export function ScrollingTitle(): ReactNode {
  const title = use(ScrollingTitleContext);
  if (title === undefined) return null;
  return <Heading style={styles.scrollingTitle}>{title}</Heading>;
}

/** Keeps its children clear of the system bars, display cutouts and the keyboard. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    backgroundColor: colors.canvas,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, frameStyle]}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: MIN_HEIGHT.bar, paddingHorizontal: SPACE.xs },
  leadingTitle: { paddingLeft: SPACE.md },
  scrollingTitle: { flexShrink: 0, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
