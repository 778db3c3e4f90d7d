import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import { Column, Row } from "@/components/common/Flex";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { describeCancellation, roomText } from "@/utils/stayText";

interface TermsProps<Terms extends keyof Offer> {
  offer: Pick<Offer, Terms>;
  /** The hotel's day. */
  today: CalendarDate;
}

export function CancellationTerms({ offer, today }: TermsProps<"freeCancelUntil">) {
  const { icon, tone, text } = describeCancellation(offer, today);
  // Among many offers, only the free ones need to stand out.
  const accent = tone === "success" ? tone : undefined;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} size="sm" tone={accent} />
      <Text variant="small" tone={accent ?? "muted"}>
        {text}
      </Text>
    </Row>
  );
}

/** The room and its board, over what cancelling costs. */
export function OfferTerms({ offer, today }: TermsProps<"roomType" | "board" | "freeCancelUntil">) {
  return (
    <Column gap="xxs">
      <Text variant="small">{roomText(offer)}</Text>
      <CancellationTerms offer={offer} today={today} />
    </Column>
  );
}
