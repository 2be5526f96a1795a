import CircleCheck from "lucide-react-native/icons/circle-check";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ExpenseStatus } from "../../core/api/expenses";
import { EmptyView } from "../../ui/EmptyView";

interface InboxEmptyViewProps {
  status: ExpenseStatus;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function InboxEmptyView({
  status,
  isFiltered,
  onClearFilters,
}: InboxEmptyViewProps): ReactElement {
  const { t } = useTranslation("expenses");
  if (isFiltered) {
    return (
      <EmptyView
        icon={SearchX}
        tone="neutral"
        title={t("inbox.noMatchTitle")}
        action={{ label: t("inbox.clearFilters"), onPress: onClearFilters }}
      />
    );
  }
  const isWorkDone = status === "submitted" || status === "approved";
  return (
    <EmptyView
      icon={isWorkDone ? CircleCheck : ReceiptText}
      tone={isWorkDone ? "success" : "neutral"}
      title={t(`inbox.emptyTitle.${status}`)}
      message={t(`inbox.emptyMessage.${status}`)}
    />
  );
}
