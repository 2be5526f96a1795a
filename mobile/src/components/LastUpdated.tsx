import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "../core/format/dates";
import { useIsOnline } from "../core/offline/connectivity";
import { Text } from "../ui/Text";

interface LastUpdatedProps {
  query: { dataUpdatedAt: number; isError: boolean };
}

/** Says how old a query's data is while it cannot be refreshed. */
export function LastUpdated({ query }: LastUpdatedProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isError)) return null;

  return (
    <Text variant="caption" color="secondary" align="center">
      {t("lastUpdated", { time: formatDateTime(query.dataUpdatedAt) })}
    </Text>
  );
}
