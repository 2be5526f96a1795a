import { type ReactElement, type RefObject, useContext, useEffect, useRef } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { createThemedStyles, spacing, typography, useIsWide, useTheme } from "../theme";
import { OverlayFocusContext } from "./Overlay";

export interface BareInputProps extends TextInputProps {
  ref?: RefObject<TextInput | null>;
}

/** A themed text input without a border. Its container draws the focus ring. */
export function BareInput({ ref, style, autoFocus, ...inputProps }: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isWide = useIsWide();
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const canOverlayHoldFocus = useContext(OverlayFocusContext);
  const needsFocus = autoFocus && canOverlayHoldFocus;
  useEffect(() => {
    if (needsFocus) inputRef.current?.focus();
  }, [needsFocus, inputRef]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && canOverlayHoldFocus !== false}
      // After a refused submit, a keyboard user continues from this input.
      blurOnSubmit={isWide ? false : undefined}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
