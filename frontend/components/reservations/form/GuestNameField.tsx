import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { TextField, type TextFieldProps } from "@/components/common/TextField";
import type { ReservationForm } from "./reservationForm";

interface GuestNameFieldProps extends Omit<TextFieldProps, "ref"> {
  control: Control<ReservationForm>;
  index: number;
  /** The name that it was filled in with from a request. It may be a company's. */
  client?: string;
  /** The form's own `setFocus` waits a tick, which can cost a fast typist a letter. */
  inputRef: (input: TextInput | null) => void;
}

export function GuestNameField({ control, index, client, inputRef, ...rest }: GuestNameFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `guests.${index}.fullName` });
  const { ref, value, onChange, onBlur } = field;
  const isClient = value === client;
  return (
    <TextField
      ref={(input) => {
        ref(input);
        inputRef(input);
      }}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      hint={isClient ? t("reservations.form.clientHint") : undefined}
      placeholder={t("reservations.form.namePlaceholder")}
      selectTextOnFocus={isClient}
      autoCapitalize="words"
      autoCorrect={false}
      // Autofill would offer the agent's own name.
      autoComplete="off"
      {...rest}
    />
  );
}
