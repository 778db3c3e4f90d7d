import type { Offer } from "@staydesk/domain/catalog/schemas";
import { formatMoney } from "@staydesk/domain/common/money";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { ActionError } from "@/components/connection/ActionError";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { useOnline } from "@/hooks/useOnline";
import { styles } from "./ConfirmBar.styles";
import type { Commitment, NewReservationFlow } from "./useNewReservation";

interface ConfirmBarProps {
  flow: NewReservationFlow;
  offer: Offer;
  holdable: boolean;
  /** What the agent came to do. It gets the filled button. */
  main: Commitment;
  mainRef: Ref<View>;
}

/** The total, beside the buttons that commit to it. */
export function ConfirmBar({ flow, offer, holdable, main, mainRef }: ConfirmBarProps) {
  const { booking, price, commitment, commit } = flow;
  const { t } = useTranslation();
  const online = useOnline();
  const moved = price.agreed.total !== offer.total;
  const hasDialog =
    booking.error?.code === "price_changed" || booking.error?.code === "unavailable";

  const button = (choice: Commitment) => ({
    label: t(`reservations.create.${choice}`),
    busy: booking.busy && commitment === choice,
    disabled: !online || (booking.busy && commitment !== choice),
    onPress: () => commit(choice),
  });

  return (
    <Column gap="sm" style={styles.grow}>
      {!hasDialog && <ActionError error={booking.error} onRetry={() => commit(commitment)} />}
      <OfflineHint />
      <Row wrap>
        <Column style={styles.grow}>
          <Text variant="caption" tone={moved ? "warning" : "muted"}>
            {moved
              ? t("reservations.create.pickedAt", {
                  price: formatMoney(price.agreed.total, offer.currency),
                })
              : t("reservations.field.net")}
          </Text>
          <Text variant="subheading" tabular>
            {formatMoney(offer.total, offer.currency)}
          </Text>
        </Column>
        <Row gap="xs" style={styles.grow}>
          {holdable && (
            <Button weight="bare" size="lg" {...button(main === "hold" ? "confirm" : "hold")} />
          )}
          <Button ref={mainRef} weight="filled" size="lg" style={styles.grow} {...button(main)} />
        </Row>
      </Row>
    </Column>
  );
}
