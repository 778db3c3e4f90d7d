import type { Hotel } from "@staydesk/domain/catalog/schemas";
import { Column, Row } from "@/components/common/Flex";
import { Stars } from "@/components/common/Stars";
import { Text } from "@/components/common/Text";
import { placeText } from "@/utils/stayText";

interface HotelHeadingProps {
  hotel: Pick<Hotel, "name" | "city" | "countryCode" | "stars">;
}

export function HotelHeading({ hotel }: HotelHeadingProps) {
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
      </Row>
    </Column>
  );
}
