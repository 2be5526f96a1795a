import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "../theme";
import { Chip } from "./Chip";
import { Row } from "./Row";
import type { SegmentedControlProps } from "./SegmentedControl";
import { Touchable } from "./Touchable";

/** A single choice between short options, small enough for a card's header. */
export function ChipSelector<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Omit<SegmentedControlProps<Value>, "role">): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          <Chip label={option.label} tone={option.value === value ? "info" : "neutral"} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { marginVertical: -spacing.sm },
  option: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
