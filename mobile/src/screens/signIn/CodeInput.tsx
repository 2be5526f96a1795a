import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { createThemedStyles, opacities, sizes, spacing } from "../../theme";
import { BareInput } from "../../ui/BareInput";
import { useFieldBoxStyles } from "../../ui/FieldFrame";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** Six boxes under one invisible input, so that pasting and code autofill work as usual. */
export function CodeInput({
  label,
  value,
  isInvalid,
  onChange,
  onSubmit,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              boxStyles.box,
              styles.box,
              isInvalid && boxStyles.invalid,
              isFocused && index === activeIndex && boxStyles.focused,
            ]}
          >
            <Text variant="title" tabular>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <BareInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  box: {
    flex: 1,
    minHeight: sizes.control + spacing.md,
    justifyContent: "center",
    paddingHorizontal: 0,
  },
  input: { opacity: opacities.invisible, color: "transparent" },
}));
