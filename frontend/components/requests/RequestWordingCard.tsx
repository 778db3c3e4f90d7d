import type { RequestFields } from "@staydesk/domain/requests/inputs";
import type { Client } from "@staydesk/domain/requests/schemas";
import { useState } from "react";
import { useFormState, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { FormTextField } from "@/components/common/FormTextField";
import { ClientSuggestions } from "./ClientSuggestions";
import { isSubmitChord } from "./submitChord";

interface RequestWordingCardProps {
  form: UseFormReturn<RequestFields>;
  autoFocus: boolean;
  onSubmit: () => void;
}

/** The part of the form that says who asked for what. */
export function RequestWordingCard({ form, autoFocus, onSubmit }: RequestWordingCardProps) {
  const { t } = useTranslation();
  const { control, setValue, setFocus } = form;
  const clientName = useWatch({ control, name: "clientName" });
  const nameTyped = useFormState({ control, name: "clientName" }).dirtyFields.clientName;
  // Suggestions stay until another field is entered, since pressing one blurs the name first.
  const [suggesting, setSuggesting] = useState(false);
  const otherField = { control, onFocus: () => setSuggesting(false) };

  function fillIn(client: Client) {
    for (const field of ["clientName", "clientContact"] as const) {
      if (client[field])
        setValue(field, client[field], { shouldDirty: true, shouldValidate: true });
    }
    setSuggesting(false);
    setFocus(client.clientContact ? "subject" : "clientContact");
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="clientName"
        label={t("requests.fields.clientName")}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onFocus={() => setSuggesting(true)}
        onSubmitEditing={() => setFocus("clientContact")}
      />
      {suggesting && nameTyped && <ClientSuggestions typed={clientName} onPick={fillIn} />}
      <FormTextField
        {...otherField}
        optional
        name="clientContact"
        label={t("requests.fields.clientContact")}
        hint={t("requests.fields.clientContactHint")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("subject")}
      />
      <FormTextField
        {...otherField}
        name="subject"
        label={t("requests.fields.subject")}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <FormTextField
        {...otherField}
        optional
        multiline
        name="description"
        label={t("requests.fields.description")}
        onKeyPress={(event) => isSubmitChord(event) && onSubmit()}
      />
    </Card>
  );
}
