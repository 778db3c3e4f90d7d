import type { Hotel, Offer } from "@staydesk/domain/catalog/schemas";
import type { Stay } from "@staydesk/domain/catalog/stay";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import type { ReactNode } from "react";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Stars } from "@/components/common/Stars";
import { Text } from "@/components/common/Text";
import { CancellationFact } from "../CancellationFact";
import { StayFacts } from "../StayFacts";

interface OfferSummaryProps {
  hotel: Pick<Hotel, "name" | "city" | "stars">;
  offer: Pick<Offer, "roomType" | "board" | "supplier" | "freeCancelUntil">;
  stay: Stay;
  /** The hotel's day. */
  today: CalendarDate;
  /** Sits opposite the hotel's name. */
  action?: ReactNode;
  children?: ReactNode;
}

export function OfferSummary({ hotel, offer, stay, today, action, children }: OfferSummaryProps) {
  return (
    <Card>
      <Row align="flex-start">
        <Column fill gap="xxs">
          <Text variant="subheading" level={2}>
            {hotel.name}
          </Text>
          <Row wrap>
            <Stars count={hotel.stars} />
            <Text variant="small" tone="muted">
              {hotel.city}
            </Text>
          </Row>
        </Column>
        {action}
      </Row>
      <StayFacts stay={stay} offer={offer}>
        <CancellationFact freeCancelUntil={offer.freeCancelUntil} today={today} />
      </StayFacts>
      {children}
    </Card>
  );
}
