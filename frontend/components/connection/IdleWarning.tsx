import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Notice } from "@/components/common/Notice";
import { Text } from "@/components/common/Text";
import { noteActivity, useActivityStore } from "@/stores/activity";
import { useStyles } from "./IdleWarning.styles";

/** Floats above the app and is no dialog, because any input at all answers it. */
export function IdleWarning() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const secondsLeft = useActivityStore((activity) => activity.secondsLeft);
  const shown = secondsLeft !== undefined;

  useEffect(() => {
    if (shown) AccessibilityInfo.announceForAccessibility(t("connection.idle.announcement"));
  }, [shown, t]);

  if (!shown) return null;
  return (
    <View style={[styles.host, { top }]}>
      <View style={styles.card}>
        <Notice
          tone="warning"
          icon="time-outline"
          title={t("connection.idle.title")}
          action={{ label: t("connection.idle.stay"), onPress: noteActivity }}
        >
          <Text variant="small" role="timer" tabular>
            {t("connection.idle.message", { count: secondsLeft })}
          </Text>
        </Notice>
      </View>
    </View>
  );
}
