import { listRecentSearches, type Search } from "@staydesk/domain/catalog/endpoints";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Column } from "@/components/common/Flex";
import { ListRow } from "@/components/common/ListRow";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useOnline } from "@/hooks/useOnline";
import { useQuery } from "@/hooks/useQuery";
import { stayText } from "@/utils/stayText";

/** A convenience, so it draws nothing while it loads or if it fails. */
export function RecentSearches({ onPick }: { onPick: (search: Search) => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data } = useQuery(listRecentSearches, {});
  if (!data?.items.length) return null;

  return (
    <Column gap="sm">
      <Text variant="overline" tone="muted" level={2}>
        {t("search.recent")}
      </Text>
      <Card flush>
        {data.items.map(({ id, createdAt, ...search }) => (
          <ListRow
            key={id}
            icon={search.hotelId ? "bed-outline" : "time-outline"}
            title={search.destination}
            detail={stayText(search)}
            trailing={
              search.stars !== undefined && (
                <Pill label={t("search.filters.starsAndUp", { count: search.stars })} />
              )
            }
            disabled={!online}
            onPress={() => onPick(search)}
          />
        ))}
      </Card>
    </Column>
  );
}
