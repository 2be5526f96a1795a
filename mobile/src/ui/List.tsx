import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";

import { spacing, useGutter, useIsWide, type Spacing } from "../theme";
import { Column } from "./Column";
import { TableHeader, TableRow, type TableDefinition } from "./Table";
import { useBottomInset } from "./useBottomInset";
import { useRefreshControl, type RefreshHandler } from "./useRefreshControl";
import { useScrollEdges } from "./useScrollEdges";

export interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Replaces `renderItem` on a computer. */
  table?: TableDefinition<Item>;
  /** Content that scrolls above the items. */
  header?: ReactNode;
  /** Shown when `items` is empty: the loading, error or empty state. */
  empty?: ReactNode;
  /** Content that scrolls below the items. */
  end?: ReactNode;
  gap?: Spacing;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
}

/** The virtualised body of a `ScreenFrame`. Rows are recycled, so they must not keep state. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  table,
  header,
  empty,
  end,
  gap = "md",
  onRefresh,
  onEndReached,
}: ListProps<Item>): ReactElement {
  const isWide = useIsWide();
  const gutter = useGutter();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollEdgeProps = useScrollEdges();
  const activeTable = isWide ? table : undefined;
  const sectionGap = isWide ? "lg" : "md";

  return (
    <FlashList
      {...scrollEdgeProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        activeTable ? (
          <TableRow table={activeTable} item={item} isLast={index === items.length - 1} />
        ) : (
          <View style={{ paddingBottom: spacing[gap] }}>{renderItem(item, index)}</View>
        )
      }
      ListHeaderComponent={
        <View>
          {header ? (
            <Column gap={sectionGap} style={{ paddingBottom: spacing[sectionGap] }}>
              {header}
            </Column>
          ) : null}
          {activeTable && items.length > 0 && <TableHeader table={activeTable} />}
          {items.length === 0 && empty}
        </View>
      }
      ListFooterComponent={
        end ? (
          <Column gap={sectionGap} style={{ paddingTop: spacing.md }}>
            {end}
          </Column>
        ) : null
      }
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingTop: spacing.xs,
        paddingBottom: bottomInset.padding + spacing.xxl,
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The keyboard covers the last rows. In a browser, any scroll would blur the search field.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}
