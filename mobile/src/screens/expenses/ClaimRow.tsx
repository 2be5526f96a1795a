import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement, ReactNode } from "react";

import { RemoteImage } from "../../components/files";
import type { ImageLocation } from "../../components/files/RemoteImage";
import { type Money, formatMoney } from "../../core/format/money";
import { createThemedStyles, radii, sizes } from "../../theme";
import { Column } from "../../ui/Column";
import { Icon } from "../../ui/Icon";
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
  const styles = useStyles();
  return (
    <Row gap="md">
      <ClaimThumbnail location={thumbnail} />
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

export function ClaimThumbnail({
  location,
}: {
  location: ImageLocation | undefined;
}): ReactElement {
  const styles = useStyles();
  return location ? (
    <RemoteImage {...location} style={styles.thumbnail} />
  ) : (
    <Column align="center" justify="center" style={styles.thumbnail}>
      <Icon icon={FileText} size="large" color="secondary" />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: sizes.control,
    height: sizes.largeTile,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.panel,
  },
  amount: { maxWidth: "45%" },
}));
