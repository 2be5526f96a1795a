import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { createThemedStyles, spacing, typography, useTheme } from "../theme";

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a border. Its container draws the focus ring. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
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
