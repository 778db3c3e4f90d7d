import { listUsers } from "@staydesk/domain/accounts/userEndpoints";
import { MAX_PAGE_SIZE } from "@staydesk/domain/common/paging";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/hooks/useMe";
import { usePagedQuery } from "@/hooks/usePagedQuery";

/** The user, then every other active colleague by name. */
export function useAssigneeOptions() {
  const { t } = useTranslation();
  const { user } = useMe();
  const { items, hasMore, error, loadMore } = usePagedQuery(listUsers, {
    query: { status: "active", limit: MAX_PAGE_SIZE },
  });
  useEffect(() => {
    if (hasMore && !error) void loadMore();
  }, [hasMore, error, loadMore]);

  const colleagues = items
    .filter(({ id }) => id !== user.id)
    .map(({ id, fullName }) => ({ value: id, label: fullName }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return [{ value: user.id, label: user.fullName, detail: t("requests.me") }, ...colleagues];
}
