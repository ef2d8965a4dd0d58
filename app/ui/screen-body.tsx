import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Stack } from "./layout.tsx";
import { useRefreshControl } from "./pull-to-refresh.tsx";
import { ScrollingTitle } from "./screen.tsx";
import { ScrollArea } from "./scroll-area.tsx";
import { useTheme } from "./theme.tsx";
import { SPACE } from "./tokens.ts";

interface ScreenBodyProps {
  /** The main action. It is pinned above the keyboard, and follows the content at large text. */
  footer?: ReactNode;
  /** Sections, which are set 24 dp apart. */
  children: ReactNode;
}

export function ScreenBody({ footer, children }: ScreenBodyProps): ReactNode {
  const { isUnpinned } = useTheme();
  const refreshControl = useRefreshControl();
  const footerView = footer ? (
    <Stack gap="sm" style={styles.footer}>
      {footer}
    </Stack>
  ) : null;
  return (
    <>
      <ScrollArea refreshControl={refreshControl}>
        <ScrollingTitle />
        <Stack gap="xl" style={styles.content}>
          {children}
        </Stack>
        {isUnpinned && footerView}
      </ScrollArea>
      {!isUnpinned && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg, paddingTop: SPACE.sm },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
