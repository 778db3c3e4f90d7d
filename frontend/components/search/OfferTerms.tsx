import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { deviceToday, formatShortDate } from "@/utils/dates";
import { boardText } from "./OfferFilters";

interface TermsProps<Terms extends keyof Offer> {
  offer: Pick<Offer, Terms>;
  /** The hotel's today, where its zone is known. */
  today?: CalendarDate;
}

export function CancellationTerms({ offer, today = deviceToday() }: TermsProps<"freeCancelUntil">) {
  const { t } = useTranslation();
  const date = offer.freeCancelUntil;
  const free = cancelsFree(offer, today);
  const words = !date
    ? t("search.offers.nonRefundable")
    : free
      ? t("search.offers.freeUntil", { date: formatShortDate(date) })
      : t("search.offers.freeEnded");
  return (
    <Row gap="xs" align="flex-start">
      <Icon
        name={free ? "checkmark-circle-outline" : "close-circle-outline"}
        size="sm"
        tone={free ? "success" : undefined}
      />
      <Text variant="small" tone={free ? "success" : "muted"}>
        {words}
      </Text>
    </Row>
  );
}

/** The room and its board, over what cancelling costs. */
export function OfferTerms({ offer, today }: TermsProps<"roomType" | "board" | "freeCancelUntil">) {
  return (
    <Column gap="xxs">
      <Text variant="small">{`${offer.roomType} · ${boardText(offer.board)}`}</Text>
      <CancellationTerms offer={offer} today={today} />
    </Column>
  );
}
