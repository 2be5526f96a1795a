import Plus from "lucide-react-native/icons/plus";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "../../components/QueryView";
import { useOwnExpenses } from "../../core/api/expenses";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useAppNavigation } from "../../core/navigation/hooks";
import { EmptyView } from "../../ui/EmptyView";
import { ListScreen } from "../../ui/ListScreen";
import { OwnClaimCard } from "./OwnClaimCard";
import { OwnTotalsCard } from "./OwnTotalsCard";
import { claimOutbox } from "./claimOutbox";
import { useOwnClaims } from "./useOwnClaims";
import { useOwnClaimTable } from "./useOwnClaimTable";

export function MyExpensesScreen(): ReactElement {
  const { t } = useTranslation("expenses");
  const navigation = useAppNavigation();
  const query = useOwnExpenses();
  const queuedClaims = claimOutbox.useItems();
  const expenses = query.data ?? [];
  const claims = useOwnClaims(queuedClaims, expenses);
  const table = useOwnClaimTable();

  return (
    <ListScreen
      title={t("title")}
      mainAction={{
        icon: Plus,
        label: t("newClaim"),
        onPress: () => navigation.navigate("ClaimForm"),
      }}
      header={expenses.length > 0 && <OwnTotalsCard />}
      items={claims}
      table={table}
      getKey={(claim) => claim.id}
      renderItem={(claim) => <OwnClaimCard claim={claim} />}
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
