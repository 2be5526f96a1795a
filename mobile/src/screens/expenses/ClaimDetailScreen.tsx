import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteButton } from "../../components/form";
import { QueryView } from "../../components/QueryView";
import { usePendingApprovalIds } from "../../core/api/approvalStore";
import { useDeleteExpense, useExpense } from "../../core/api/expenses";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { Panes } from "../../ui/Panes";
import { Screen } from "../../ui/Screen";
import { ClaimOverview } from "./ClaimOverview";
import { ClaimProgress } from "./ClaimProgress";
import { ReceiptView } from "./ReceiptView";
import { StatusButtons } from "./StatusButtons";
import { useClaimActions } from "./useClaimActions";

export function ClaimDetailScreen(): ReactElement {
  const { t } = useTranslation("expenses");
  const { expenseId } = useRouteParams<"ClaimDetail">();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const query = useExpense(expenseId);
  const deletion = useDeleteExpense(expenseId);
  const actions = useClaimActions(navigation.goBack);
  const isApprovalPending = usePendingApprovalIds().includes(expenseId);

  const isOffice = user.role === "office";
  // After an error the claim may be gone, so it gets no actions.
  const claim = query.error || isApprovalPending ? undefined : query.data;
  const isOpen = claim?.status === "submitted" || claim?.status === "approved";
  // The confirmation stays mounted to report its outcome, although the claim has changed by then.
  const canDelete =
    (claim?.status === "submitted" && claim.userId === user.id) ||
    deletion.isPending ||
    deletion.isError;

  return (
    <Screen
      title={t("claim")}
      onBack={navigation.goBack}
      onRefresh={refetchActiveQueries}
      actions={
        canDelete && (
          <DeleteButton
            label={t("detail.delete")}
            title={t("detail.deleteTitle")}
            message={t("detail.deleteMessage")}
            deletedMessage={t("detail.deleted")}
            onDelete={deletion.mutateAsync}
            onDeleted={navigation.goBack}
          />
        )
      }
      footer={isOffice && isOpen && <StatusButtons expenses={[claim]} actions={actions} />}
    >
      <QueryView query={query}>
        {(expense) => (
          <Panes
            primary={
              <>
                <ClaimOverview
                  expense={expense}
                  onEditEuroAmount={isOffice ? actions.editEuroAmount : undefined}
                />
                <ClaimProgress expense={expense} />
              </>
            }
            secondary={<ReceiptView expense={expense} />}
          />
        )}
      </QueryView>
      {actions.dialog}
    </Screen>
  );
}
