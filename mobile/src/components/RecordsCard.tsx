import type { UseQueryResult } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { sizes, type Tone } from "../theme";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { RowGroup } from "../ui/RowGroup";
import { Skeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";
import { TextLink } from "../ui/TextLink";
import { QueryView } from "./QueryView";

interface RecordsCardProps<Item> {
  title: string;
  icon: LucideIcon;
  tone?: Tone;
  /** A control above the rows that chooses `query`. */
  filter?: ReactNode;
  query: Pick<UseQueryResult<Item[]>, "data" | "error" | "fetchStatus"> & {
    refetch: () => unknown;
  };
  /** Must return an element with a `key`. */
  renderItem: (item: Item) => ReactElement;
  emptyMessage: string;
  /** `label` is the accessible name of the "Add" link. */
  addAction?: { label: string; onPress: () => void };
  /** Limits the rows. `children` can offer the rest. */
  maxCount?: number;
  children?: ReactNode;
}

/** A card with a short list that loads by itself. */
export function RecordsCard<Item>({
  filter,
  query,
  renderItem,
  emptyMessage,
  addAction,
  maxCount,
  children,
  ...headerProps
}: RecordsCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader
        {...headerProps}
        trailing={
          addAction && (
            <TextLink label={t("add")} aria-label={addAction.label} onPress={addAction.onPress} />
          )
        }
      />
      {filter}
      <QueryView query={query} skeleton={<Skeleton height={sizes.touchTarget} />}>
        {(items) =>
          items.length > 0 ? (
            <RowGroup>{items.slice(0, maxCount).map(renderItem)}</RowGroup>
          ) : (
            <Text variant="caption" color="secondary">
              {emptyMessage}
            </Text>
          )
        }
      </QueryView>
      {children}
    </Card>
  );
}
