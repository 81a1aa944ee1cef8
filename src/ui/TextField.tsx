import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { Icon } from "phosphor-react-native";
import { useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { Text } from "./Text";
import { FONTS, RADII, SPACING } from "./theme";
import { createThemedStyles, useTheme } from "./useTheme";

export interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  /** For a search field, whose icon and placeholder already name it. */
  isLabelHidden?: boolean;
  icon?: Icon;
  help?: string;
  error?: string | null;
  isMono?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  icon: FieldIcon,
  help,
  error,
  isMono,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, tones, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet follows the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const message = error ?? help;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {FieldIcon && <FieldIcon size={18} color={colors.muted} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={tones.accent.solid}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isMono && styles.mono]}
        />
      </View>
      {message !== undefined && (
        <Text variant="secondary" color={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: tones.accent.solid },
  invalid: { borderColor: tones.danger.solid },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  mono: { fontFamily: FONTS.mono },
}));
