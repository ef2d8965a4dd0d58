import { type ComponentRef, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";
import { useTextStyle } from "../text.tsx";
import { useTheme } from "../theme.tsx";
import { MIN_HEIGHT, RADIUS, SPACE, type TextVariant } from "../tokens.ts";

export type InputInstance = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  ref?: Ref<InputInstance>;
  variant?: TextVariant;
  /** Shown inside the box, before the text: "₱", or an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export const INPUT_BOX_STYLE: ViewStyle = {
  minHeight: MIN_HEIGHT.control,
  flexDirection: "row",
  alignItems: "center",
  gap: SPACE.sm,
  paddingHorizontal: SPACE.md,
  borderRadius: RADIUS.control,
  borderWidth: 1,
};

/** A text box with no label and no form state. Forms use `Field`. */
export function Input({
  variant = "body",
  leading,
  trailing,
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  // lineHeight is left out because it pushes a single line off centre on iOS.
  const { color, fontSize, fontWeight } = useTextStyle(variant, "text");
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.action : colors.outline;
  const borderColor = isInvalid ? colors.danger : validColor;
  return (
    <View
      style={[
        INPUT_BOX_STYLE,
        { backgroundColor: colors.surface, borderColor, outlineColor: borderColor },
        isFocused && styles.focused,
      ]}
    >
      {leading}
      <TextInput
        allowFontScaling={false}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.action}
        keyboardAppearance={isDark ? "dark" : "light"}
        autoCorrect={false}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color, fontSize, fontWeight }, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { outlineStyle: "solid", outlineWidth: 1 },
  // The box draws the focus ring, so the input draws none.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
