import type { Shortlist } from "@staydesk/domain/workflow/shortlist";
import { ScrollView, View } from "react-native";
import { Row } from "@/components/common/Flex";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { OptionCard } from "./OptionCard";
import { CARD_STEP, styles } from "./SideBySide.styles";

/** The options in a grid when wide, and in a row to swipe through when narrow. */
export function SideBySide({ shortlist }: { shortlist: Shortlist }) {
  const wide = useIsWide();
  const cell = useIsWide(width.desk) ? styles.third : styles.half;
  const cards = shortlist.options.map((option, index) => (
    <View key={option.id} style={wide ? cell : styles.slide}>
      <OptionCard shortlist={shortlist} option={option} position={index + 1} />
    </View>
  ));
  return wide ? (
    <Row wrap gap="md" align="stretch">
      {cards}
    </Row>
  ) : (
    <ScrollView
      horizontal
      snapToInterval={CARD_STEP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {cards}
    </ScrollView>
  );
}
