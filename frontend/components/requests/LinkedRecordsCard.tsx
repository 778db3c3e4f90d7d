import { linkReservation, unlinkReservation } from "@staydesk/domain/requests/endpoints";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { ListRow } from "@/components/common/ListRow";
import { Menu, type MenuItem } from "@/components/common/Menu";
import { ActionError } from "@/components/connection/ActionError";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { useShortcuts } from "@/hooks/useShortcuts";
import type { PickerProps } from "./LinkPicker";

interface LinkedRecordsCardProps<Linked> {
  kind: "requests" | "reservations";
  records: (Linked | { private: true })[];
  /** The two ends of the link with the record of this id. */
  linkWith: (id: string) => { requestId: string; reservationId: string };
  nameOf: (record: Linked) => string;
  row: (record: Linked) => ReactNode;
  /** Offered before Unlink. */
  action?: (record: Linked) => MenuItem | false;
  picker: (props: PickerProps) => ReactNode;
}

/** The links between requests and reservations, from either side. */
export function LinkedRecordsCard<Linked extends { id: string }>(
  props: LinkedRecordsCardProps<Linked>
) {
  const { kind, records, linkWith, nameOf, row, action, picker } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const [picking, setPicking] = useState(false);
  const linking = useMutation(linkReservation);
  const unlinking = useMutation(unlinkReservation);
  const label = t(`requests.links.${kind}.add`);
  const pick = () => setPicking(true);
  useShortcuts(online ? [{ keys: ["l"], label, run: pick }] : []);

  function link(id: string) {
    const { requestId, reservationId } = linkWith(id);
    void linking.run({ params: { id: requestId }, body: { reservationId } });
  }

  function unlink(id: string) {
    const { requestId, reservationId } = linkWith(id);
    void unlinking.run({ params: { id: requestId, reservationId } });
  }

  const withMenu = (record: Linked) => (
    <Row key={record.id} gap="xxs">
      <Column fill>{row(record)}</Column>
      <Menu
        label={t("requests.links.actions", { name: nameOf(record) })}
        items={[
          action?.(record) ?? false,
          {
            icon: "unlink-outline",
            label: t("requests.links.unlink"),
            disabled: !online,
            onPress: () => unlink(record.id),
          },
        ]}
      />
    </Row>
  );

  const add = (
    <Button
      size="sm"
      tone="accent"
      icon="link-outline"
      label={label}
      busy={linking.busy}
      disabled={!online}
      onPress={pick}
    />
  );
  return (
    <>
      <ActionError error={linking.error} onRetry={linking.retry} />
      <ActionError error={unlinking.error} onRetry={unlinking.retry} />
      <Card flush title={t(`requests.links.${kind}.title`)} action={add}>
        {records.map((record, index) =>
          "id" in record ? (
            withMenu(record)
          ) : (
            <ListRow
              key={index}
              icon="lock-closed-outline"
              tone="neutral"
              title={t(`requests.links.${kind}.private`)}
            />
          )
        )}
      </Card>
      {picking &&
        picker({
          linkedIds: records.flatMap((record) => ("id" in record ? record.id : [])),
          onPick: link,
          onClose: () => setPicking(false),
        })}
    </>
  );
}
