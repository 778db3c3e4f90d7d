import type { Party } from "@staydesk/domain/catalog/stay";
import { Fragment, useRef } from "react";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Button } from "@/components/common/Button";
import { Card, Divider } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { IconButton } from "@/components/common/IconButton";
import { styles } from "./GuestFields.styles";
import { GuestNameField } from "./GuestNameField";
import type { ReservationForm } from "./reservationForm";

interface GuestFieldsProps {
  control: Control<ReservationForm>;
  party: Party;
  /** The client of the request that this is booked for. */
  client?: string;
  autoFocus?: boolean;
  /** Enter in the last name. In the others it moves to the next. */
  onSubmit?: () => void;
}

/** One lead guest for each room, and the others on demand. */
export function GuestFields({ control, party, client, autoFocus, onSubmit }: GuestFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "guests" });
  const inputs = useRef(new Map<string, TextInput | null>());
  const context = party.rooms > 1 ? "ofRoom" : undefined;
  const rooms = Array.from({ length: party.rooms }, (_, roomIndex) =>
    fields
      .map((guest, index) => ({ ...guest, index }))
      .filter((guest) => guest.roomIndex === roomIndex)
  );
  const order = rooms.flat().map(({ id }) => id);

  function enterKey(id: string) {
    const next = order[order.indexOf(id) + 1];
    if (next === undefined) return { onSubmitEditing: onSubmit };
    return {
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => inputs.current.get(next)?.focus(),
    } as const;
  }

  return (
    <Card title={t("reservations.field.guests")}>
      {rooms.map((guests, roomIndex) => (
        <Fragment key={roomIndex}>
          {roomIndex > 0 && <Divider />}
          <Column gap="sm">
            {guests.map(({ id, index, isLead }, place) => {
              const label = t(isLead ? "reservations.form.lead" : "reservations.form.other", {
                context,
                room: roomIndex + 1,
                number: place + 1,
              });
              return (
                <Row key={id} gap="xs" align="flex-start">
                  <Column fill>
                    <GuestNameField
                      control={control}
                      index={index}
                      label={label}
                      optional={!isLead}
                      client={client}
                      autoFocus={autoFocus && index === 0}
                      inputRef={(input) => void inputs.current.set(id, input)}
                      {...enterKey(id)}
                    />
                  </Column>
                  {!isLead && (
                    <IconButton
                      icon="close"
                      label={t("reservations.form.remove", { guest: label })}
                      onPress={() => remove(index)}
                      style={styles.remove}
                    />
                  )}
                </Row>
              );
            })}
            {guests.length < party.adults && (
              <Button
                weight="bare"
                size="sm"
                icon="add"
                label={t("reservations.form.addGuest", { context, room: roomIndex + 1 })}
                onPress={() => append({ roomIndex, fullName: "", isLead: false })}
                style={styles.add}
              />
            )}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
