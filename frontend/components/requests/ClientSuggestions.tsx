import { suggestClients } from "@staydesk/domain/requests/endpoints";
import type { Client } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { OptionRow } from "@/components/common/OptionRow";
import { useDebounced } from "@/hooks/useDebounced";
import { useQuery } from "@/hooks/useQuery";
import { arrowFocus } from "@/utils/arrowFocus";

export function ClientSuggestions({
  typed,
  onPick,
}: {
  typed: string;
  onPick: (client: Client) => void;
}) {
  const { t } = useTranslation();
  const q = useDebounced(typed.trim());
  const { data } = useQuery(
    suggestClients,
    { query: { q } },
    { enabled: q !== "", keepPrevious: true }
  );
  if (!data?.items.length) return null;

  return (
    <View role="group" aria-label={t("requests.fields.earlierClients")} {...arrowFocus}>
      <Card flush>
        {data.items.map((client) => (
          <OptionRow
            key={client.clientName}
            icon="time-outline"
            label={client.clientName}
            detail={client.clientContact}
            onPress={() => onPick(client)}
          />
        ))}
      </Card>
    </View>
  );
}
