import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Heading } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { SPACE } from "./tokens.ts";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** Children from top to bottom. */
export function Stack({ gap = "md", style, ...props }: LayoutProps): ReactNode {
  return <View style={[{ gap: SPACE[gap] }, style]} {...props} />;
}

/** Children side by side, centred vertically. */
export function Inline({ gap = "sm", style, ...props }: LayoutProps): ReactNode {
  return <View style={[styles.inline, { gap: SPACE[gap] }, style]} {...props} />;
}

/** Two children at opposite ends of a line. They stack at large text. */
export function Split({ style, ...props }: ViewProps): ReactNode {
  const { isStacked } = useTheme();
  return <View style={[isStacked ? styles.stackedSplit : styles.split, style]} {...props} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ children }: { children?: ReactNode }): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline }} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack>
      <Heading>{title}</Heading>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center" },
  split: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACE.md },
  stackedSplit: { gap: SPACE.xs },
  fill: { flex: 1 },
});
