import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "./layout.tsx";
import { ColorScope, useTheme } from "./theme.tsx";
import { RADIUS, SPACE } from "./tokens.ts";
import { Touchable } from "./touchable.tsx";

interface CardProps {
  background?: "surface" | "sunken" | "rewardTint";
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
  children: ReactNode;
}

export function Card({ background = "surface", onPress, children }: CardProps): ReactNode {
  const { colors } = useTheme();
  const style = [
    styles.card,
    styles.padded,
    { borderColor: colors[background === "surface" ? "hairline" : background] },
  ];
  if (onPress) {
    return (
      <Touchable background={background} onPress={() => onPress()} style={style}>
        {children}
      </Touchable>
    );
  }
  return <View style={[style, { backgroundColor: colors[background] }]}>{children}</View>;
}

/** The one lead card of a screen. The kit's parts take their colours from it. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <ColorScope scope="hero">
      <Card>{children}</Card>
    </ColorScope>
  );
}

/** A card of `ListRow`s or `SwitchRow`s with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, styles.list, { backgroundColor: colors.surface, borderColor: colors.hairline }]}
    >
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: StyleSheet.hairlineWidth },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  list: { overflow: "hidden" },
});
