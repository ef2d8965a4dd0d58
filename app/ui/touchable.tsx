import { type ReactNode, useState } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "./theme.tsx";
import { type ColorName, MIN_HEIGHT } from "./tokens.ts";

interface TouchableProps extends Omit<PressableProps, "style" | "onFocus" | "onBlur"> {
  background?: ColorName;
  pressedBackground?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 48 dp target with a role, a pressed state and a focus ring. */
export function Touchable({
  background,
  pressedBackground = "sunken",
  style,
  ...props
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const [hasFocusRing, setHasFocusRing] = useState(false);
  return (
    <Pressable
      role="button"
      onFocus={() => setHasFocusRing(true)}
      onBlur={() => setHasFocusRing(false)}
      onPointerUp={() => setHasFocusRing(false)}
      style={({ pressed }) => [
        { minHeight: MIN_HEIGHT.target, minWidth: MIN_HEIGHT.target, justifyContent: "center" },
        background && { backgroundColor: colors[background] },
        pressed && { backgroundColor: colors[pressedBackground] },
        hasFocusRing && {
          outlineColor: colors.action,
          outlineStyle: "solid",
          outlineWidth: 2,
          outlineOffset: 1,
        },
        style,
      ]}
      {...props}
    />
  );
}
