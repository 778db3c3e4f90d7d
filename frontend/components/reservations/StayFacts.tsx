import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { Stay } from "@staydesk/domain/catalog/stay";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/components/common/Flex";
import { Fact } from "./Fact";
import { StayDates } from "./StayDates";
import { joined, nightsText, partyText, roomText } from "./stayText";

interface StayFactsProps {
  stay: Stay;
  offer: Pick<Offer, "roomType" | "board" | "supplier">;
  /** More `Fact`s. */
  children?: ReactNode;
}

/** What is booked, in the same words before and after Confirm. */
export function StayFacts({ stay, offer, children }: StayFactsProps) {
  const { t } = useTranslation();
  return (
    <>
      <StayDates checkIn={stay.checkIn} checkOut={stay.checkOut} />
      <Column gap="sm">
        <Fact icon="people-outline">{joined(nightsText(stay), partyText(stay))}</Fact>
        <Fact icon="bed-outline">{roomText(offer)}</Fact>
        <Fact icon="briefcase-outline">
          {t("reservations.suppliedBy", { supplier: offer.supplier })}
        </Fact>
        {children}
      </Column>
    </>
  );
}
