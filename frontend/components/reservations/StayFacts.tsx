import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { Stay } from "@staydesk/domain/catalog/stay";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/components/common/Flex";
import { formatFullDate } from "@/utils/dates";
import { describeCancellation, joined, nightsText, partyText, roomText } from "@/utils/stayText";
import { Fact } from "./Fact";
import { StayDates } from "./StayDates";

interface StayFactsProps {
  stay: Stay;
  offer: Pick<Offer, "roomType" | "board" | "supplier" | "freeCancelUntil">;
  /** The hotel's day. Left out once the cancellation terms no longer matter. */
  today?: CalendarDate;
  /** More `Fact`s. */
  children?: ReactNode;
}

/** What is booked, in the same words before and after Confirm. */
export function StayFacts({ stay, offer, today, children }: StayFactsProps) {
  const { t } = useTranslation();
  return (
    <>
      <StayDates checkIn={stay.checkIn} checkOut={stay.checkOut} />
      <Column gap="sm">
        <Fact icon="people-outline" text={joined(nightsText(stay), partyText(stay))} />
        <Fact icon="bed-outline" text={roomText(offer)} />
        <Fact
          icon="briefcase-outline"
          text={t("reservations.suppliedBy", { supplier: offer.supplier })}
        />
        {today && <Fact {...describeCancellation(offer, today, formatFullDate)} />}
        {children}
      </Column>
    </>
  );
}
