import Delete from "lucide-react-native/icons/delete";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { playHaptic } from "../../platform/haptics";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { Column } from "../../ui/Column";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

const DELETE_KEY = "delete";
const MAX_KEY_HEIGHT = 1.6 * sizes.control;
const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["000", "0", DELETE_KEY],
];

interface KeypadProps {
  digits: string;
  onChange: (digits: string) => void;
}

/** A numeric keypad that grows into the free height. A long press on delete clears `digits`. */
export function Keypad({ digits, onChange }: KeypadProps): ReactElement {
  const { t } = useTranslation("bunker");
  const styles = useStyles();

  function changeDigits(nextDigits: string): void {
    playHaptic("selection");
    onChange(nextDigits);
  }

  function renderKey(key: string): ReactElement {
    if (key === DELETE_KEY) {
      return (
        <Touchable
          key={key}
          aria-label={t("quick.deleteDigit")}
          onPress={() => changeDigits(digits.slice(0, -1))}
          onLongPress={() => changeDigits("")}
          style={styles.key}
        >
          <Icon icon={Delete} size="large" />
        </Touchable>
      );
    }
    return (
      <Touchable key={key} onPress={() => changeDigits(digits + key)} style={styles.key}>
        <Text variant="title">{key}</Text>
      </Touchable>
    );
  }

  return (
    <Column gap="sm" style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join()} align="stretch" style={styles.row}>
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { flexGrow: 3, maxHeight: KEY_ROWS.length * (MAX_KEY_HEIGHT + spacing.sm) },
  row: { flexGrow: 1, minHeight: sizes.control },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.lg,
    backgroundColor: colors.panel,
  },
}));
