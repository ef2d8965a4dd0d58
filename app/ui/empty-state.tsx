import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Illustration } from "./illustrations/canvas.tsx";
import { Stack } from "./layout.tsx";
import { Heading, Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { SPACE } from "./tokens.ts";
import { useAnnouncement } from "./use-announcement.ts";

/** Leaves more of the screen to large text. */
const COMPACT_ILLUSTRATION_HEIGHT = 84;

interface EmptyStateProps {
  illustration: Illustration;
  /** Announced to screen readers. */
  title?: string;
  message: string;
  /** At most one action. */
  children?: ReactNode;
}

/** A centred illustration and message: an empty list, a result, or a reason why the customer cannot continue. */
export function EmptyState({ illustration: Picture, title, message, children }: EmptyStateProps): ReactNode {
  const { isUnpinned } = useTheme();
  useAnnouncement(title);
  return (
    <Stack gap="lg" style={styles.container}>
      <Picture height={isUnpinned ? COMPACT_ILLUSTRATION_HEIGHT : undefined} />
      <Stack gap="sm">
        {title !== undefined && (
          <Heading variant="title" align="center">
            {title}
          </Heading>
        )}
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACE.lg },
});
