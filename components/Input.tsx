import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, useEffect, useRef } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

import {
  createThemedStyles,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from "@/theme";

import { InsideSheetContext } from "./sheet/SheetContent";

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
}

export function Input({ label, isInvalid = false, autoFocus, style, ...props }: InputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  // The sheet's own input lifts the sheet above the keyboard, but throws on blur in a browser.
  const isInsideSheet = useContext(InsideSheetContext);
  const InputComponent = isInsideSheet && Platform.OS !== "web" ? BottomSheetTextInput : TextInput;

  // iOS applies `selectTextOnFocus` in its focus command only, and not on `autoFocus`.
  const inputRef = useRef<TextInput>(null);
  const needsFocusCommand = autoFocus && Platform.OS === "ios";
  useEffect(() => {
    if (needsFocusCommand) inputRef.current?.focus();
  }, [needsFocusCommand]);

  return (
    <InputComponent
      ref={(input: TextInput | null | undefined) => {
        inputRef.current = input ?? null;
      }}
      autoFocus={autoFocus && !needsFocusCommand}
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentBorder}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, props.value === "" && styles.empty, style, isInvalid && styles.invalid]}
    />
  );
}

/** An input for a whole number. It holds text, so that invalid typing is kept and explained. */
export function IntegerInput({ style, ...props }: InputProps) {
  const styles = useStyles();
  return (
    <Input
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      {...props}
      style={[styles.integer, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
    outlineColor: colors.accent,
    color: colors.text,
    fontFamily: TYPOGRAPHY.bodyStrong.fontFamily,
    fontSize: TYPOGRAPHY.heading.fontSize,
  },
  empty: { fontFamily: TYPOGRAPHY.body.fontFamily },
  integer: { width: 76, paddingHorizontal: SPACING.xs, textAlign: "center" },
  invalid: { borderColor: colors.danger },
}));
