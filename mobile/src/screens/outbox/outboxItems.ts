import { CommonActions } from "@react-navigation/native";

import { showErrorToast } from "../../components/showErrorToast";
import { CodedError, getErrorMessage } from "../../core/api/errors";
import { i18n } from "../../core/i18n/i18n";
import { useAppNavigation } from "../../core/navigation/hooks";
import { findOutboxKind } from "../../core/offline/outboxKind";
import { type OutboxItem, setOutboxItemStatus } from "../../core/offline/outboxStore";

export function describeItem({ kind, payload }: OutboxItem): { title: string; subtitle?: string } {
  return findOutboxKind(kind)?.describe(payload) ?? { title: i18n.t("outbox:unknownItem") };
}

export function describeFailure({ errors }: OutboxItem): string {
  return getErrorMessage(new CodedError(errors));
}

export function retryItem({ id }: OutboxItem): void {
  setOutboxItemStatus(id, "queued").catch(showErrorToast);
}

/** Returns the function that opens a refused item in its form. */
export function useEditItem(): (item: OutboxItem) => void {
  const navigation = useAppNavigation();
  return ({ id, kind }) => {
    const editRoute = findOutboxKind(kind)?.editRoute;
    if (editRoute) navigation.dispatch(CommonActions.navigate(editRoute, { outboxItemId: id }));
  };
}
