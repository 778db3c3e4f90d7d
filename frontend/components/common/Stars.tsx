import { View } from "react-native";
import { i18n } from "@/i18n/i18n";
import { useTheme } from "@/theme/useTheme";
import { Icon } from "./Icon";

export function Stars({ count }: { count: number }) {
  const { tones } = useTheme();
  return (
    <View role="img" aria-label={i18n.t("common.stars", { count })}>
      <Icon name="star" size="xs" color={tones.warning.mark} times={count} />
    </View>
  );
}
