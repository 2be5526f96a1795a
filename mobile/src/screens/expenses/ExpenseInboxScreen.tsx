import ListChecks from "lucide-react-native/icons/list-checks";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ExportButton } from "../../components/ExportButton";
import { QueryFallback } from "../../components/QueryView";
import { type Expense, EXPENSE_STATUSES } from "../../core/api/expenses";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useAppNavigation } from "../../core/navigation/hooks";
import { sizes, spacing, useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { Checkbox } from "../../ui/Checkbox";
import { Column } from "../../ui/Column";
import { List } from "../../ui/List";
import { RoundButton } from "../../ui/RoundButton";
import { Row } from "../../ui/Row";
import { ScreenFrame } from "../../ui/ScreenFrame";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { ClaimPane } from "./ClaimPane";
import { InboxClaimCard } from "./InboxClaimCard";
import { InboxEmptyView } from "./InboxEmptyView";
import { InboxFilters } from "./InboxFilters";
import { PayeeHeader } from "./PayeeHeader";
import { SelectionBar } from "./SelectionBar";
import { type Payee, groupByPayee, isPayee } from "./payees";
import { useClaimActions } from "./useClaimActions";
import { useClaimSelection } from "./useClaimSelection";
import { useCurrentClaim } from "./useCurrentClaim";
import { type InboxView, useInbox } from "./useInbox";

export function ExpenseInboxScreen(): ReactElement {
  const { t } = useTranslation("expenses");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { status, filter, changeView, query, expenses, totalsText } = useInbox();
  const selectableExpenses = status === "submitted" || status === "approved" ? expenses : [];
  const selection = useClaimSelection(selectableExpenses);
  const actions = useClaimActions(selection.clear);

  const rows = status === "approved" ? groupByPayee(expenses) : expenses;
  const listedExpenses = rows.filter((row): row is Expense => !isPayee(row));
  const [currentExpense, showClaim] = useCurrentClaim(isWide ? listedExpenses : [], status);
  const isFiltered = Boolean(filter.userId ?? filter.vesselId);
  const hasSelection = selection.expenses.length > 0;

  function showView(change: Partial<InboxView>): void {
    selection.clear();
    changeView(change);
  }

  function renderRow(row: Payee | Expense): ReactElement {
    if (isPayee(row)) {
      return <PayeeHeader payee={row} onMarkPaid={() => actions.markPaid(row.expenses)} />;
    }
    return (
      <InboxClaimCard
        expense={row}
        isCurrent={row === currentExpense}
        selection={selection}
        actions={actions}
        onOpen={() =>
          isWide ? showClaim(row) : navigation.navigate("ClaimDetail", { expenseId: row.id })
        }
      />
    );
  }

  const statusTabs = (
    <SegmentedControl
      label={t("fields.status")}
      options={EXPENSE_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
      value={status}
      onChange={(value) => showView({ status: value })}
    />
  );
  const filters = <InboxFilters filter={filter} onChange={showView} />;
  const selectAllCheckbox = selection.isActive && (
    <Column style={isWide && styles.selectAll}>
      <Checkbox
        label={t("inbox.selectAll")}
        value={selection.isComplete}
        onChange={selection.toggleAll}
      />
    </Column>
  );

  return (
    <ScreenFrame
      title={t("title")}
      subtitle={totalsText}
      actions={
        <>
          {!isWide && selectableExpenses.length > 0 && (
            <RoundButton
              icon={selection.isActive ? X : ListChecks}
              label={t(selection.isActive ? "inbox.stopSelecting" : "inbox.select")}
              onPress={selection.isActive ? selection.clear : selection.start}
            />
          )}
          {!hasSelection && (
            <ExportButton kind="expenses" status={status === "submitted" ? undefined : status} />
          )}
        </>
      }
      toolbar={
        isWide ? (
          <Row gap="lg" justify="space-between" wrap>
            {statusTabs}
            {filters}
          </Row>
        ) : (
          statusTabs
        )
      }
      footer={hasSelection && <SelectionBar selection={selection} actions={actions} />}
    >
      <Row grow gap="none" align="stretch">
        <Column grow>
          <List
            key={status}
            items={rows}
            getKey={(row) => row.id}
            renderItem={renderRow}
            gap={isWide || status === "approved" ? "sm" : "md"}
            header={selectAllCheckbox || (!isWide && (isFiltered || rows.length > 0) && filters)}
            empty={
              <QueryFallback query={query}>
                <InboxEmptyView
                  status={status}
                  isFiltered={isFiltered}
                  onClearFilters={() => showView({ userId: undefined, vesselId: undefined })}
                />
              </QueryFallback>
            }
            end={
              status === "approved" &&
              rows.filter(isPayee).length > 1 && (
                <Button
                  label={t("actions.markAllPaid")}
                  variant="secondary"
                  onPress={() => actions.markPaid(expenses)}
                />
              )
            }
            onRefresh={refetchActiveQueries}
            onEndReached={query.loadMore}
          />
        </Column>
        {currentExpense && (
          <ClaimPane expense={currentExpense} actions={actions} hasButtons={!hasSelection} />
        )}
      </Row>
      {actions.dialog}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  /** Aligns the box with those of the cards, and keeps it close to them. */
  selectAll: { marginLeft: spacing.xxl - sizes.border, marginBottom: -spacing.sm },
});
