import type { Hotel, Offer } from "@staydesk/domain/catalog/schemas";
import type { Stay } from "@staydesk/domain/catalog/stay";
import type { ReactNode } from "react";
import { Card } from "@/components/common/Card";
import { useHotelToday } from "@/hooks/useHotelToday";
import { HotelHeading } from "./HotelHeading";
import { StayFacts } from "./StayFacts";

interface OfferSummaryProps {
  hotel: Pick<Hotel, "name" | "city" | "countryCode" | "stars" | "timezone">;
  offer: Pick<Offer, "roomType" | "board" | "supplier" | "freeCancelUntil">;
  stay: Stay;
  /** Sits opposite the hotel's city. */
  action?: ReactNode;
  /** One more `Fact`. */
  fact?: ReactNode;
  children?: ReactNode;
}

export function OfferSummary({ hotel, offer, stay, action, fact, children }: OfferSummaryProps) {
  const today = useHotelToday(hotel);
  return (
    <Card>
      <HotelHeading hotel={hotel} action={action} />
      <StayFacts stay={stay} offer={offer} today={today}>
        {fact}
      </StayFacts>
      {children}
    </Card>
  );
}
