import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { Expense } from "../../core/api/expenses";
import { spacing, useGutter } from "../../theme";
import { ClaimOverview } from "./ClaimOverview";
import { ClaimProgress } from "./ClaimProgress";
import { ReceiptView } from "./ReceiptView";
import { StatusButtons } from "./StatusButtons";
import type { ClaimActions } from "./useClaimActions";

interface ClaimPaneProps {
  expense: Expense;
  actions: ClaimActions;
  /** False while the buttons for a selection are on screen. */
  hasButtons: boolean;
}

/** The current claim with its receipt, beside the inbox on a computer. */
export function ClaimPane({ expense, actions, hasButtons }: ClaimPaneProps): ReactElement {
  const paddingRight = useGutter();
  return (
    <ScrollView style={styles.pane} contentContainerStyle={[styles.content, { paddingRight }]}>
      <ClaimOverview expense={expense} onEditEuroAmount={actions.editEuroAmount} />
      {hasButtons && <StatusButtons expenses={[expense]} actions={actions} />}
      <ReceiptView expense={expense} />
      {expense.status !== "submitted" && <ClaimProgress expense={expense} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for a focus ring, which the scroll view would clip.
  pane: { flex: 1, marginLeft: -spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingLeft: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
