import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EURO, type Expense } from "../../core/api/expenses";
import { formatMoney } from "../../core/format/money";
import { createThemedStyles, radii, spacing, useIsWide } from "../../theme";
import { Card } from "../../ui/Card";
import { Checkbox } from "../../ui/Checkbox";
import { Chip } from "../../ui/Chip";
import { Column } from "../../ui/Column";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { Touchable } from "../../ui/Touchable";
import { ClaimRow } from "./ClaimRow";
import { StatusButtons } from "./StatusButtons";
import { describeContent, describeLastStep, describePurchase } from "./claimText";
import { getReceiptPath } from "./receiptPaths";
import type { ClaimActions } from "./useClaimActions";
import type { ClaimSelection } from "./useClaimSelection";

interface InboxClaimCardProps {
  expense: Expense;
  /** Its receipt is shown beside the list. */
  isCurrent: boolean;
  selection: ClaimSelection;
  actions: ClaimActions;
  onOpen: () => void;
}

export function InboxClaimCard({
  expense,
  isCurrent,
  selection,
  actions,
  onOpen,
}: InboxClaimCardProps): ReactElement {
  const { t } = useTranslation("expenses");
  const styles = useStyles();
  const isWide = useIsWide();
  const { id, status, userName, note, reimbursedEur } = expense;
  const amount = formatMoney(expense.amount, expense.currency);
  const isApproved = status === "approved";
  const isDuplicate = expense.duplicateId !== null && (isApproved || status === "submitted");
  const needsEuroAmount = isApproved && expense.currency !== EURO && !reimbursedEur;
  const isSelectingByTouch = selection.isActive && !isWide;
  // Approved claims are listed under the name of their submitter.
  const texts = isApproved
    ? describeContent(expense)
    : {
        title: userName,
        subtitle: describePurchase(expense),
        detail: expense.rejectReason ?? note,
      };
  const lastStep = describeLastStep(expense);

  return (
    <Card padding={isWide ? "md" : "lg"} style={isCurrent && styles.current}>
      <Row
        gap={isSelectingByTouch ? "none" : "xs"}
        style={isSelectingByTouch && styles.checkableRow}
      >
        {selection.isActive && (
          <Checkbox
            label={t("inbox.selectClaim", { name: userName, amount })}
            hidesLabel
            value={selection.includes(expense)}
            onChange={() => selection.toggle(expense)}
          />
        )}
        <Touchable
          feedback="highlight"
          onPress={isSelectingByTouch ? () => selection.toggle(expense) : onOpen}
          style={styles.summary}
        >
          <Column gap="sm">
            <ClaimRow
              thumbnail={{ path: getReceiptPath(id, "thumbnail") }}
              {...texts}
              money={expense}
              trailing={
                reimbursedEur && (
                  <Text variant="caption" color="secondary" tabular>
                    = {formatMoney(reimbursedEur, EURO)}
                  </Text>
                )
              }
            />
            {(isDuplicate || lastStep) && (
              <Row wrap>
                {isDuplicate && <Chip tone="warning" icon={Copy} label={t("detail.duplicate")} />}
                {lastStep && (
                  <Text variant="caption" color="secondary">
                    {lastStep}
                  </Text>
                )}
              </Row>
            )}
          </Column>
        </Touchable>
      </Row>
      {needsEuroAmount && !isWide && (
        <Row>
          <TextLink
            label={t("actions.addEuroAmount")}
            onPress={() => actions.editEuroAmount(expense)}
          />
        </Row>
      )}
      {status === "submitted" && !selection.isActive && (
        <StatusButtons expenses={[expense]} actions={actions} compact />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  current: { borderColor: colors.link, backgroundColor: colors.hover },
  // Aligns the box, which is smaller than its touch target, with the card's padding.
  checkableRow: { marginLeft: -spacing.md },
  summary: { flex: 1, borderRadius: radii.md },
}));
