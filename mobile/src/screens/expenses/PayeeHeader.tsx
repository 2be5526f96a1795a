import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/Column";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { formatPayouts } from "./claimText";
import type { Payee } from "./payees";

interface PayeeHeaderProps {
  payee: Payee;
  onMarkPaid: () => void;
}

export function PayeeHeader({ payee, onMarkPaid }: PayeeHeaderProps): ReactElement {
  const { t } = useTranslation("expenses");
  return (
    <Row gap="md" style={styles.header}>
      <Avatar name={payee.name} />
      <Column grow>
        <Text role="heading" aria-level={2} variant="caption" color="secondary">
          {payee.name}
        </Text>
        <Text variant="subheading" tabular>
          {formatPayouts(payee.expenses)}
        </Text>
      </Column>
      <Button
        label={t("actions.markPayeePaid")}
        aria-label={`${t("actions.markPayeePaid")}: ${payee.name}`}
        variant="contrast"
        compact
        onPress={onMarkPaid}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
});
