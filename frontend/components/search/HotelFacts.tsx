import type { Hotel } from "@staydesk/domain/catalog/schemas";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Stars } from "@/components/common/Stars";
import { Text } from "@/components/common/Text";
import { joined, placeText } from "@/utils/stayText";
import { AdvisoryBadge, AdvisoryNotice } from "./Advisory";

export function HotelLine({ hotel }: { hotel: Hotel }) {
  return (
    <Row wrap>
      <Stars count={hotel.stars} />
      <Text selectable variant="small">
        {joined(hotel.address, placeText(hotel))}
      </Text>
      {hotel.advisory && <AdvisoryBadge advisory={hotel.advisory} />}
    </Row>
  );
}

export function HotelFacts({ hotel, fill }: { hotel: Hotel; fill: boolean }) {
  const { t } = useTranslation();
  if (hotel.amenities.length === 0 && !hotel.advisory) return null;
  return (
    <Card fill={fill} title={t("search.compare.about")}>
      {hotel.amenities.length > 0 && (
        <Row wrap gap="xs" role="group" aria-label={t("search.compare.amenities")}>
          {[...new Set(hotel.amenities)].map((amenity) => (
            <Pill key={amenity} label={amenity} />
          ))}
        </Row>
      )}
      {hotel.advisory && <AdvisoryNotice advisory={hotel.advisory} />}
    </Card>
  );
}
