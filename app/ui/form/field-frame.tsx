import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode, Ref } from "react";
import { type HostInstance, StyleSheet, View } from "react-native";
import { Icon } from "../icon.tsx";
import { Caption, Text } from "../text.tsx";
import { SPACE } from "../tokens.ts";
import { useAnnouncement } from "../use-announcement.ts";

interface FieldFrameProps {
  ref?: Ref<HostInstance>;
  label: string;
  hint?: string;
  error?: string;
  onLayout?: () => void;
  children: ReactNode;
}

/** The label and hint above a control, and its error below. */
export function FieldFrame({ ref, label, hint, error, onLayout, children }: FieldFrameProps): ReactNode {
  useAnnouncement(error);
  return (
    <View ref={ref} collapsable={false} onLayout={onLayout} style={styles.frame}>
      <View>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </View>
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon icon={CircleAlert} color="danger" size={20} />
          <Text variant="caption" color="danger">
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.sm },
  error: { flexDirection: "row", gap: SPACE.sm },
});
