import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { Icon, IconBadge } from "./icon.tsx";
import { Fill, Split } from "./layout.tsx";
import { Caption, Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { MIN_HEIGHT, SPACE, type Tone } from "./tokens.ts";
import { Touchable } from "./touchable.tsx";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Hidden at large text, which needs the width. */
  icon?: LucideIcon;
  iconTone?: Tone;
  /** An amount, a chip or both. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** An item of a `ListCard` or a `PagedList`. */
export function ListRow({ title, subtitle, icon, iconTone, trailing, onPress }: ListRowProps): ReactNode {
  const { isStacked } = useTheme();
  const content = (
    <>
      {icon && !isStacked && <IconBadge icon={icon} tone={iconTone} />}
      <Fill>
        <Split>
          <RowText title={title} subtitle={subtitle} />
          {trailing !== undefined && <View style={!isStacked && styles.trailing}>{trailing}</View>}
        </Split>
      </Fill>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} color="outline" size={20} />}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Fill>
        <RowText title={title} subtitle={subtitle} />
      </Fill>
      <Switch
        aria-label={title}
        hitSlop={SPACE.lg}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.action }}
        thumbColor={colors.onHero}
      />
    </View>
  );
}

function RowText({ title, subtitle }: Pick<ListRowProps, "title" | "subtitle">): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="strong">{title}</Text>
      {subtitle !== undefined && <Caption>{subtitle}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHT.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    outlineOffset: -2,
  },
  text: { flexShrink: 1 },
  trailing: { alignItems: "flex-end", gap: SPACE.xs },
});
