import {
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";

import { queryClient } from "./queryClient";

/** The largest `pageSize` that the API accepts. */
export const MAX_PAGE_SIZE = 500;

interface CursorPage<Item> {
  results: Item[];
  next?: string | null;
}

type PageFetcher<Item> = (cursor: string | undefined) => Promise<CursorPage<Item>>;

interface CursorListOptions<Item> {
  queryKey: QueryKey;
  fetchPage: PageFetcher<Item>;
  meta?: QueryMeta;
  enabled?: boolean;
}

export type CursorList<Item> = UseInfiniteQueryResult<Item[]> & { loadMore: () => void };

function getNextCursor({ next }: CursorPage<unknown>): string | null {
  return next ? new URL(next).searchParams.get("cursor") : null;
}

function flattenPages<Item>({ pages }: InfiniteData<CursorPage<Item>>): Item[] {
  return pages.flatMap((page) => page.results);
}

/** A paginated list whose `data` holds the items of every loaded page. */
export function useCursorList<Item>({
  fetchPage,
  ...options
}: CursorListOptions<Item>): CursorList<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: getNextCursor,
    select: flattenPages<Item>,
  });

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { ...query, loadMore };
}

/** For lists of bounded size, such as the options of a select. */
export async function fetchAllPages<Item>(fetchPage: PageFetcher<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.results);
    cursor = getNextCursor(page) ?? undefined;
  } while (cursor);
  return items;
}

/** The newest copy of a record in the cached lists whose query key starts `[resource, "list"]`. */
export function findListedRecord<Item extends { id: string; updatedAt: string }>(
  resource: string,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<CursorPage<Item>>>({ queryKey: [resource, "list"] })
    .flatMap(([, list]) => (list ? flattenPages(list) : []))
    .filter((item) => item.id === id)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))[0];
}
