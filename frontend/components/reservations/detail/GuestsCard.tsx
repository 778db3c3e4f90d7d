import { inRoomOrder } from "@staydesk/domain/reservations/guests";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/common/Avatar";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { joined } from "@/utils/stayText";

export function GuestsCard({ reservation: { guests, rooms } }: { reservation: Reservation }) {
  const { t } = useTranslation();
  return (
    <Card title={t("reservations.field.guests")}>
      {inRoomOrder(guests).map(({ fullName, roomIndex, isLead }, index) => (
        <Row key={index} gap="md">
          <Avatar name={fullName} />
          <Column fill>
            <Text selectable variant={isLead ? "strong" : "body"}>
              {fullName}
            </Text>
            {(isLead || rooms > 1) && (
              <Text variant="caption" tone="muted">
                {joined(
                  rooms > 1 && t("reservations.room", { number: roomIndex + 1 }),
                  isLead && t("reservations.form.lead")
                )}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </Card>
  );
}
