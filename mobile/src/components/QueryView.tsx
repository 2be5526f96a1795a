import type { FetchStatus } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HttpError, getErrorMessage } from "../core/api/errors";
import { EmptyView } from "../ui/EmptyView";
import { ErrorView } from "../ui/ErrorView";
import { SkeletonCards } from "../ui/Skeleton";

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
  /** Shown once the query has data: a list's empty state. */
  children?: ReactNode;
}

export function isAccessDenied(error: Error | null): boolean {
  return error instanceof HttpError && [403, 404].includes(error.status);
}

/** The loading, offline or error state of a query that has no data to show. */
export function QueryFallback({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation("errors");
  const { data, error, fetchStatus, refetch } = query;

  if (isAccessDenied(error)) {
    return <ErrorView icon={Lock} title={t("unavailableTitle")} message={getErrorMessage(error)} />;
  }
  if (data !== undefined) return children;
  if (fetchStatus === "paused") {
    return (
      <EmptyView
        icon={CloudOff}
        tone="warning"
        title={t("notStoredTitle")}
        message={t("notStoredMessage")}
      />
    );
  }
  if (error && fetchStatus === "idle") {
    return (
      <ErrorView title={t("loadFailedTitle")} message={getErrorMessage(error)} onRetry={refetch} />
    );
  }
  return skeleton;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, which stays on screen when a refetch fails unless access has ended. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isAccessDenied(query.error)) return children(query.data);
  return <QueryFallback query={query} skeleton={skeleton} />;
}
