import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { formatNumber } from "../../core/format/numbers";
import { opacities, typography, useIsWide } from "../../theme";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";

/** More digits overflow a 360 pt screen, and browsers ignore `adjustsFontSizeToFit`. */
const MAX_HERO_DIGIT_COUNT = 7;

interface LevelDisplayProps {
  digits: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
  onSubmitEditing: (() => void) | undefined;
}

/** The typed level. An invisible input over it serves hardware keyboards and screen readers. */
export function LevelDisplay({
  digits,
  isInvalid,
  onChange,
  onSubmitEditing,
}: LevelDisplayProps): ReactElement {
  const { t } = useTranslation("bunker");
  const isWide = useIsWide();
  const validColor = digits ? "primary" : "secondary";
  return (
    <Row justify="center" style={styles.container}>
      <Row aria-hidden gap="xs" align="baseline" style={styles.value}>
        <Text
          variant={digits.length > MAX_HERO_DIGIT_COUNT ? "display" : "hero"}
          color={isInvalid ? "danger" : validColor}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatNumber(Number(digits))}
        </Text>
        <Text variant="heading" color="secondary">
          {t("litreUnit")}
        </Text>
      </Row>
      <TextInput
        aria-label={t("levelInLitres")}
        value={digits}
        onChangeText={onChange}
        onSubmitEditing={onSubmitEditing}
        autoFocus={isWide}
        inputMode="none"
        autoComplete="off"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: typography.hero.lineHeight },
  value: { flexShrink: 1 },
  input: { opacity: opacities.invisible, color: "transparent" },
});
