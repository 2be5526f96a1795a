import Plus from "lucide-react-native/icons/plus";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "../../components/QueryView";
import { type Expense, useOwnExpenses } from "../../core/api/expenses";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { EmptyView } from "../../ui/EmptyView";
import { ListScreen } from "../../ui/ListScreen";
import { OwnClaimCard, QueuedClaimCard } from "./OwnClaimCards";
import { OwnTotalsCard } from "./OwnTotalsCard";
import { type QueuedClaim, claimOutbox } from "./claimOutbox";

export function MyExpensesScreen(): ReactElement {
  const { t } = useTranslation("expenses");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const query = useOwnExpenses();
  const queuedClaims = [...claimOutbox.useItems()].reverse();
  const expenses = query.data ?? [];

  const newClaimButton = (
    <Button
      label={t("newClaim")}
      icon={Plus}
      compact={isWide}
      onPress={() => navigation.navigate("ClaimForm")}
    />
  );

  return (
    <ListScreen<Expense | QueuedClaim>
      title={t("title")}
      narrow
      actions={isWide && newClaimButton}
      footer={!isWide && newClaimButton}
      header={expenses.length > 0 && <OwnTotalsCard />}
      items={[...queuedClaims, ...expenses]}
      getKey={(item) => item.id}
      renderItem={(item) =>
        "payload" in item ? <QueuedClaimCard claim={item} /> : <OwnClaimCard expense={item} />
      }
      empty={
        <QueryFallback query={query}>
          <EmptyView
            icon={ReceiptText}
            title={t("own.emptyTitle")}
            message={t("own.emptyMessage")}
          />
        </QueryFallback>
      }
      end={queuedClaims.length > 0 && <QueryFallback query={query} />}
      onRefresh={refetchActiveQueries}
      onEndReached={query.loadMore}
    />
  );
}
