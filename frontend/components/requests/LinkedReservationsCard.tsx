import {
  editRequest,
  linkReservation,
  unlinkReservation,
} from "@staydesk/domain/requests/endpoints";
import type { CrmRequest, LinkedReservation } from "@staydesk/domain/requests/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { ListRow } from "@/components/common/ListRow";
import { Menu } from "@/components/common/Menu";
import { ActionError } from "@/components/connection/ActionError";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { openScreen } from "@/navigation/navigate";
import { ReservationListRow } from "./ReservationListRow";
import { ReservationPicker } from "./ReservationPicker";

export function LinkedReservationsCard({ request }: { request: CrmRequest }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [picking, setPicking] = useState(false);
  const linking = useMutation(linkReservation);
  const unlinking = useMutation(unlinkReservation);
  const promoting = useMutation(editRequest);
  const { id, version, reservations } = request;

  function row(reservation: LinkedReservation) {
    const reservationId = reservation.id;
    const isMain = reservationId === request.reservationId;
    return (
      <Row key={reservationId} gap="xxs">
        <Column fill>
          <ReservationListRow
            reservation={reservation}
            main={isMain && reservations.length > 1}
            onPress={() => openScreen("Reservation", { id: reservationId })}
          />
        </Column>
        <Menu
          label={t("requests.links.actions", { name: reservation.number })}
          items={[
            !isMain && {
              icon: "star-outline",
              label: t("requests.links.makeMain"),
              disabled: !online || request.status === "closed",
              onPress: () => promoting.run({ params: { id }, body: { version, reservationId } }),
            },
            {
              icon: "unlink-outline",
              label: t("requests.links.unlink"),
              disabled: !online,
              onPress: () => unlinking.run({ params: { id, reservationId } }),
            },
          ]}
        />
      </Row>
    );
  }

  const add = (
    <Button
      weight="bare"
      size="sm"
      icon="link-outline"
      label={t("requests.links.linkReservation")}
      busy={linking.busy}
      disabled={!online}
      onPress={() => setPicking(true)}
    />
  );
  return (
    <>
      <ActionError error={linking.error ?? unlinking.error ?? promoting.error} />
      <Card flush title={t("requests.links.reservations")} action={add}>
        {reservations.map((reservation, index) =>
          "private" in reservation ? (
            <ListRow
              key={index}
              icon="lock-closed-outline"
              tone="neutral"
              title={t("requests.links.privateReservation")}
            />
          ) : (
            row(reservation)
          )
        )}
      </Card>
      {picking && (
        <ReservationPicker
          linkedIds={reservations.flatMap((linked) => ("id" in linked ? linked.id : []))}
          onPick={(reservationId) => linking.run({ params: { id }, body: { reservationId } })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
