import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { useIsWide } from "@/hooks/useIsWide";
import { useMe } from "@/hooks/useMe";
import { useShortcuts } from "@/hooks/useShortcuts";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { openScreen } from "@/navigation/navigate";
import { width } from "@/theme/tokens";
import { styles } from "./QueueActions.styles";
import { UnreadDot } from "./UnreadDot";

/** Beside the queue's title: the admin's overview, the notices and a new request. */
export function QueueActions() {
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const isAdmin = useMe().user.role === "admin";
  const count = useUnreadCount();
  const Action = desk ? Button : IconButton;
  const create = { label: t("requests.new"), onPress: () => openScreen("NewRequest") };
  useShortcuts([
    { keys: ["n"], label: create.label, run: create.onPress },
    { keys: ["i"], label: t("requests.notices.title"), run: () => openScreen("Notices") },
  ]);

  return (
    <>
      {isAdmin && (
        <Action
          icon="stats-chart-outline"
          label={t("requests.overview.short")}
          onPress={() => openScreen("RequestOverview")}
        />
      )}
      <View>
        <Action
          icon="notifications-outline"
          label={t("requests.notices.title")}
          aria-label={t(`requests.notices.${count ? "withCount" : "title"}`, { count })}
          onPress={() => openScreen("Notices")}
        />
        {count > 0 && (
          <View aria-hidden style={styles.dot}>
            <UnreadDot />
          </View>
        )}
      </View>
      <Button
        weight="filled"
        icon="add"
        size={desk ? "md" : "sm"}
        aria-label={create.label}
        label={desk ? create.label : t("requests.newShort")}
        onPress={create.onPress}
      />
    </>
  );
}
