import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RemoteImage } from "../../components/files";
import type { ImageLocation } from "../../components/files/RemoteImage";
import { type Money, formatMoney } from "../../core/format/money";
import { radii, sizes } from "../../theme";
import { Column } from "../../ui/Column";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";

interface ClaimRowProps {
  /** Absent for a PDF that the server has not previewed yet. */
  thumbnail: ImageLocation | undefined;
  title: string;
  subtitle: string;
  detail?: string | null;
  money: Money;
  /** Shown under the amount. */
  trailing?: ReactNode;
}

/** A claim in a list: its receipt, what it is, and the amount. */
export function ClaimRow({
  thumbnail,
  title,
  subtitle,
  detail,
  money,
  trailing,
}: ClaimRowProps): ReactElement {
  return (
    <Row gap="md">
      {thumbnail ? (
        <RemoteImage {...thumbnail} style={styles.thumbnail} />
      ) : (
        <IconTile icon={FileText} tone="neutral" large />
      )}
      <Column grow>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        {[subtitle, detail].filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" color="secondary" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </Column>
      <Column gap="xs" align="flex-end" style={styles.amount}>
        <Text variant="subheading" tabular>
          {formatMoney(money.amount, money.currency)}
        </Text>
        {trailing}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.control, height: sizes.largeTile, borderRadius: radii.md },
  amount: { maxWidth: "45%" },
});
