import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "@/theme/useTheme";
import { Icon } from "./Icon";

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <View role="img" aria-label={t("common.stars", { count })}>
      <Icon name="star" size="xs" color={tones.warning.mark} times={count} />
    </View>
  );
}
