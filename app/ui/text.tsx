import { memo, type ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { useTheme } from "./theme.tsx";
import { type ColorName, type TextVariant, TYPOGRAPHY } from "./tokens.ts";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

/** Includes the system font scale, capped per variant, so the element must set `allowFontScaling={false}`. */
export function useTextStyle(variant: TextVariant, color: ColorName): TextStyle {
  const { colors, fontScale } = useTheme();
  const { fontSize, lineHeight, fontWeight, maxScale } = TYPOGRAPHY[variant];
  const scale = Math.min(fontScale, maxScale);
  return { color: colors[color], fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight };
}

/** Memoized, like `Icon` and `Money`, because a key press or a recycled row leaves most of them unchanged. */
export const Text = memo(function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const textStyle = useTextStyle(variant, color);
  return (
    <NativeText
      allowFontScaling={false}
      style={[textStyle, { flexShrink: 1, textAlign: align }, style]}
      {...props}
    />
  );
});

/** Secondary text: hints, dates and legal text. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="textMuted" {...props} />;
}

export function Heading(props: TextProps): ReactNode {
  return <Text variant="heading" role="heading" {...props} />;
}
