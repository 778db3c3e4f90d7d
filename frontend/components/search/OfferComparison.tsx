import { compareOffers } from "@staydesk/domain/catalog/comparison";
import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import type { Hotel, Offer } from "@staydesk/domain/catalog/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/common/Button";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { useHotelToday } from "@/hooks/useHotelToday";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { BestOffers } from "./BestOffers";
import { HotelFacts, HotelLine } from "./HotelFacts";
import { NoAvailability } from "./NoAvailability";
import { NO_OFFER_FILTER, OfferFilters, type OfferFilter } from "./OfferFilters";
import { OfferList } from "./OfferList";
import { SupplierCharts } from "./SupplierCharts";

interface OfferComparisonProps {
  hotel: Hotel;
  offers: Offer[];
  rooms: number;
  filter: OfferFilter;
  onFilter: (changes: OfferFilter) => void;
  onPick: (offer: Offer) => void;
  /** Leads to other dates. */
  edit: ButtonProps;
  extra?: (offer: Offer) => ReactNode;
}

/** A hotel's offers. The marks and the chart follow the filters, as the price in Results does. */
export function OfferComparison(props: OfferComparisonProps) {
  const { hotel, rooms, filter, onFilter, onPick, edit, extra } = props;
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const today = useHotelToday(hotel);
  const offers = props.offers.filter(
    (offer) =>
      (!filter.refundable || cancelsFree(offer, today)) &&
      (!filter.board || offer.board === filter.board)
  );
  const groups = compareOffers(offers, today);
  const [leading] = groups;

  const Details = desk ? Row : Column;
  return (
    <>
      <HotelLine hotel={hotel} />
      {leading && offers.length > 1 && (
        <BestOffers
          group={leading}
          today={today}
          oneOfSeveral={groups.length > 1}
          onPick={onPick}
        />
      )}
      <Column gap="md">
        {props.offers.length > 0 && (
          <Row wrap justify="space-between">
            <Text variant="subheading" level={2}>
              {t("search.offers.count", { count: offers.length })}
            </Text>
            <Row wrap>
              <OfferFilters filter={filter} onChange={onFilter} />
            </Row>
          </Row>
        )}
        {leading ? (
          <OfferList offers={offers} rooms={rooms} today={today} onPick={onPick} extra={extra} />
        ) : (
          <NoAvailability
            onClearFilters={props.offers.length > 0 ? () => onFilter(NO_OFFER_FILTER) : undefined}
            message={t("search.unavailable.offers")}
            action={edit}
          />
        )}
      </Column>
      <Details gap="lg" align="stretch">
        {leading && <SupplierCharts groups={groups} fill={desk} />}
        <HotelFacts hotel={hotel} fill={desk} />
      </Details>
    </>
  );
}
