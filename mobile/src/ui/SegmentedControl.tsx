import type { ReactElement } from "react";
import { View } from "react-native";

import { createArrowKeyProps } from "../platform/keyboardFocus";
import { createThemedStyles, radii, shadows, sizes, spacing } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** "tablist" switches a view; "radiogroup" sets a value. */
  role?: "tablist" | "radiogroup";
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = "tablist",
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = role === "tablist";
  const itemRole = isTabList ? "tab" : "radio";
  return (
    <View role={role} aria-label={label} style={styles.track} {...createArrowKeyProps(itemRole)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={itemRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            feedback="highlight"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <Text
              variant="captionStrong"
              color={isSelected ? "primary" : "secondary"}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.panel,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
  selection: {
    position: "absolute",
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    boxShadow: shadows.raised,
  },
}));
