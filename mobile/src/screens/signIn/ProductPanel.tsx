import CalendarRange from "lucide-react-native/icons/calendar-range";
import Fuel from "lucide-react-native/icons/fuel";
import Plane from "lucide-react-native/icons/plane";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DarkSurface, createThemedStyles, sizes, spacing } from "../../theme";
import { BrandMark } from "../../ui/BrandMark";
import { Column } from "../../ui/Column";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";

const FEATURES = [
  { key: "planning", icon: CalendarRange },
  { key: "tickets", icon: Plane },
  { key: "expenses", icon: ReceiptText },
  { key: "onBoard", icon: Fuel },
] as const;

/** The dark half of the sign-in screen on a computer. */
export function ProductPanel(): ReactElement {
  const { t } = useTranslation("signIn");
  const styles = useStyles();
  return (
    <Column justify="space-between" style={styles.panel}>
      <DarkSurface>
        <BrandMark large />
        <Column gap="xxxl">
          <Text variant="display">{t("tagline")}</Text>
          <Column gap="lg">
            {FEATURES.map(({ key, icon }) => (
              <Row key={key} gap="md">
                <IconTile icon={icon} />
                <Text color="neutral">{t(`features.${key}`)}</Text>
              </Row>
            ))}
          </Column>
        </Column>
        <Text variant="caption" color="secondary">
          {t("audience")}
        </Text>
      </DarkSurface>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { width: sizes.dialogWidth, padding: 2 * spacing.xxl, backgroundColor: colors.summary },
}));
