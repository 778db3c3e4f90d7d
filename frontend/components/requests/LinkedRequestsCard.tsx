import { linkReservation, unlinkReservation } from "@staydesk/domain/requests/endpoints";
import { requestLabel } from "@staydesk/domain/requests/rules";
import type { RequestHeading } from "@staydesk/domain/requests/schemas";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { ListRow } from "@/components/common/ListRow";
import { Menu } from "@/components/common/Menu";
import { ActionError } from "@/components/connection/ActionError";
import { useMarkRead } from "@/hooks/useMarkRead";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { openScreen } from "@/navigation/navigate";
import { RequestListRow } from "./RequestListRow";
import { RequestPicker } from "./RequestPicker";

/** For Reservation Detail. Showing it also reads the user's notices about the reservation. */
export function LinkedRequestsCard({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [picking, setPicking] = useState(false);
  const linking = useMutation(linkReservation);
  const unlinking = useMutation(unlinkReservation);
  const { id: reservationId, requests } = reservation;
  useMarkRead(reservationId, useUnreadCount() > 0);

  const row = (request: RequestHeading) => (
    <Row key={request.id} gap="xxs">
      <Column fill>
        <RequestListRow
          request={request}
          onPress={() => openScreen("Request", { id: request.id })}
        />
      </Column>
      <Menu
        label={t("requests.links.actions", { name: requestLabel(request.number) })}
        items={[
          {
            icon: "unlink-outline",
            label: t("requests.links.unlink"),
            disabled: !online,
            onPress: () => unlinking.run({ params: { id: request.id, reservationId } }),
          },
        ]}
      />
    </Row>
  );

  const add = (
    <Button
      weight="bare"
      size="sm"
      icon="link-outline"
      label={t("requests.links.linkRequest")}
      busy={linking.busy}
      disabled={!online}
      onPress={() => setPicking(true)}
    />
  );
  return (
    <>
      <ActionError error={linking.error ?? unlinking.error} />
      <Card flush title={t("requests.title")} action={add}>
        {requests.map((request, index) =>
          "private" in request ? (
            <ListRow
              key={index}
              icon="lock-closed-outline"
              tone="neutral"
              title={t("requests.links.privateRequest")}
            />
          ) : (
            row(request)
          )
        )}
      </Card>
      {picking && (
        <RequestPicker
          linkedIds={requests.flatMap((linked) => ("id" in linked ? linked.id : []))}
          onPick={(id) => linking.run({ params: { id }, body: { reservationId } })}
          onCreate={() => openScreen("NewRequest", { reservationId })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
