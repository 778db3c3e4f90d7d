import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { fieldFaults, isDefinite } from "@/api/errors";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { SkeletonRows } from "@/components/common/Skeleton";
import type { Query } from "@/hooks/useQuery";
import { refusalText, translateMessage } from "@/i18n/i18n";
import { RefreshFailure } from "./RefreshFailure";

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  /** Without it, this draws nothing once there is data: for a list's `ListEmptyComponent`. */
  children?: (data: Data) => ReactNode;
}

/** A query's skeleton, its error with Retry, its offline state or its content. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { data, status, error, refresh } = query;

  if (data !== undefined) {
    return (
      <>
        <RefreshFailure query={query} />
        {children?.(data)}
      </>
    );
  }
  if (status === "offline") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t("connection.notLoaded")}
        message={t("connection.notLoadedHelp")}
      />
    );
  }
  if (!error) return skeleton ?? <SkeletonRows />;

  const faults = fieldFaults(error);
  // A mistyped link is refused for its id.
  if (error.code === "not_found" || faults.id) {
    return <ErrorState title={t("connection.notFound")} message={refusalText("not_found")} />;
  }
  return (
    <ErrorState
      message={translateMessage(Object.values(faults)[0] ?? error.message)}
      onRetry={isDefinite(error) ? undefined : refresh}
    />
  );
}
