import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { getErrorMessage } from "../../core/api/errors";
import { useDeleteExpense, useExpense } from "../../core/api/expenses";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Panes } from "../../ui/Panes";
import { RoundButton } from "../../ui/RoundButton";
import { Screen } from "../../ui/Screen";
import { showToast } from "../../ui/Toast";
import { ClaimOverview } from "./ClaimOverview";
import { ClaimProgress } from "./ClaimProgress";
import { ReceiptView } from "./ReceiptView";
import { StatusButtons } from "./StatusButtons";
import { usePendingApprovalIds } from "./pendingApproval";
import { useClaimActions } from "./useClaimActions";

export function ClaimDetailScreen(): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const { expenseId } = useRouteParams<"ClaimDetail">();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const query = useExpense(expenseId);
  const deletion = useDeleteExpense(expenseId);
  const actions = useClaimActions(navigation.goBack);
  const isApprovalPending = usePendingApprovalIds().includes(expenseId);
  const [isDeleting, setIsDeleting] = useState(false);

  const isOffice = user.role === "office";
  // After an error the claim may be gone, so it gets no actions.
  const claim = query.error || isApprovalPending ? undefined : query.data;
  const isOpen = claim?.status === "submitted" || claim?.status === "approved";
  const canDelete = claim?.status === "submitted" && claim.userId === user.id;

  function deleteClaim(): void {
    deletion.mutate(undefined, {
      onSuccess() {
        showToast({ message: t("detail.deleted") });
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      title={t("claim")}
      onBack={navigation.goBack}
      onRefresh={refetchActiveQueries}
      actions={
        canDelete && (
          <RoundButton
            icon={Trash}
            label={t("detail.delete")}
            onPress={() => setIsDeleting(true)}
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
      <ConfirmDialog
        isOpen={isDeleting}
        title={t("detail.deleteTitle")}
        message={t("detail.deleteMessage")}
        confirmLabel={t("common:delete")}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deleteClaim}
        onCancel={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
