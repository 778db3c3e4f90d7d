import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { useIsWide } from "@/hooks/useIsWide";
import type { Tab } from "@/navigation/routes";
import { useStyles } from "./TabItem.styles";

const icons = {
  SearchTab: "search",
  ReservationsTab: "bed",
  RequestsTab: "chatbubbles",
  CompanyTab: "business",
} as const;

const HIGHEST_COUNT = 99;
const LARGEST_TEXT_SCALE = 1.15;

interface TabItemProps {
  tab: Tab;
  selected: boolean;
  count: number;
  onPress: () => void;
}

export function TabItem({ tab, selected, count, onPress }: TabItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const label = t(`common.tabs.${tab}`);
  const tone = selected ? "accent" : undefined;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count ? t("common.tabs.withCount", { tab: label, count }) : label}
      onPress={onPress}
      style={wide ? [styles.side, selected && styles.sideSelected] : styles.bottom}
    >
      {wide && selected && <View style={styles.mark} />}
      <Icon
        name={selected ? icons[tab] : `${icons[tab]}-outline`}
        size={wide ? "md" : "lg"}
        tone={tone}
      />
      <Text
        variant={wide ? "strong" : "tag"}
        tone={tone ?? "muted"}
        numberOfLines={1}
        maxFontSizeMultiplier={wide ? undefined : LARGEST_TEXT_SCALE}
      >
        {label}
      </Text>
      {count > 0 && (
        <View aria-hidden style={[styles.count, wide ? styles.sideCount : styles.bottomCount]}>
          <Text variant="tag" align="center" allowFontScaling={false} style={styles.countText}>
            {count > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
