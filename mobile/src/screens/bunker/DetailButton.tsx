import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";

import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { Column } from "../../ui/Column";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

interface DetailButtonProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** Shows an optional value of Quick Bunker and opens the sheet that changes it. */
export function DetailButton({ label, value, onPress }: DetailButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.button}>
      <Column grow>
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption" color="secondary">
          {value}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.panel,
  },
}));
