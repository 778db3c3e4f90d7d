import type { Hotel } from "@staydesk/domain/catalog/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Column, Row } from "@/components/common/Flex";
import { Stars } from "@/components/common/Stars";
import { Text } from "@/components/common/Text";
import { placeText } from "@/utils/stayText";
import { styles } from "./HotelHeading.styles";

interface HotelHeadingProps {
  hotel: Pick<Hotel, "name" | "city" | "countryCode" | "stars">;
  /** Sits opposite the city, which leaves the name the whole width. */
  action?: ReactNode;
}

export function HotelHeading({ hotel, action }: HotelHeadingProps) {
  return (
    <Column gap="xxs">
      <Text variant="subheading" level={2}>
        {hotel.name}
      </Text>
      <Row wrap>
        <Stars count={hotel.stars} />
        <Text variant="small" tone="muted">
          {placeText(hotel)}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
    </Column>
  );
}
