import type { Party } from "@staydesk/domain/catalog/stay";
import { Fragment } from "react";
import { useFieldArray, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card, Divider } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { FormTextField } from "@/components/common/FormTextField";
import { IconButton } from "@/components/common/IconButton";
import { styles } from "./GuestFields.styles";
import type { ReservationForm } from "./reservationForm";

interface GuestFieldsProps {
  form: UseFormReturn<ReservationForm>;
  party: Party;
  /** The name that the first guest was filled in with. It may be a company's. */
  client?: string;
  autoFocus?: boolean;
  /** Enter in the last name. In the others it moves to the next. */
  onSubmit?: () => void;
}

/** One lead guest for each room, and the others on demand. */
export function GuestFields({ form, party, client, autoFocus, onSubmit }: GuestFieldsProps) {
  const { control } = form;
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "guests" });
  const namesClient = useWatch({ control, name: "guests.0.fullName" }) === client;
  const context = party.rooms > 1 ? "ofRoom" : undefined;
  const rooms = Array.from({ length: party.rooms }, (_, roomIndex) =>
    fields
      .map((guest, index) => ({ ...guest, index }))
      .filter((guest) => guest.roomIndex === roomIndex)
  );
  const order = rooms.flat().map(({ index }) => index);

  function enterKey(index: number) {
    const next = order[order.indexOf(index) + 1];
    if (next === undefined) return { onSubmitEditing: onSubmit };
    return {
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => form.setFocus(`guests.${next}.fullName`),
    } as const;
  }

  return (
    <Card title={t("reservations.field.guests")}>
      {rooms.map((guests, roomIndex) => (
        <Fragment key={roomIndex}>
          {roomIndex > 0 && <Divider />}
          <Column gap="sm">
            {guests.map(({ id, index, isLead }, place) => {
              const isClient = index === 0 && namesClient;
              const label = t(isLead ? "reservations.form.lead" : "reservations.form.other", {
                context,
                room: roomIndex + 1,
                number: place + 1,
              });
              return (
                <Row key={id} gap="xs" align="flex-start">
                  <Column fill>
                    <FormTextField
                      control={control}
                      name={`guests.${index}.fullName`}
                      label={label}
                      optional={!isLead}
                      hint={isClient ? t("reservations.form.clientHint") : undefined}
                      placeholder={t("reservations.form.namePlaceholder")}
                      selectTextOnFocus={isClient}
                      autoFocus={autoFocus && index === 0}
                      autoCapitalize="words"
                      autoCorrect={false}
                      // Autofill would offer the agent's own name.
                      autoComplete="off"
                      {...enterKey(index)}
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
