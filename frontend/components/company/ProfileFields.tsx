import type { Profile } from "@staydesk/domain/accounts/companyEndpoints";
import { countryCodes, countryName } from "@staydesk/domain/accounts/countries";
import { currencyNames } from "@staydesk/domain/accounts/currencies";
import { useState } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { FormTextField } from "@/components/common/FormTextField";
import { Select } from "@/components/common/Select";

const listCountries = () =>
  countryCodes
    .map((code) => ({ value: code, label: countryName(code) }))
    .sort((a, b) => a.label.localeCompare(b.label, "en"));

const currencies = [...currencyNames].map(([code, name]) => ({
  value: code,
  label: code,
  detail: name,
}));

interface ProfileFieldsProps {
  control: Control<Profile>;
  onSubmit: () => void;
}

export function ProfileFields({ control, onSubmit }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const [countries] = useState(listCountries);
  const country = useController({ control, name: "country" });
  const currency = useController({ control, name: "defaultCurrency" });
  const field = (name: keyof Profile) => ({
    control,
    name,
    label: t(`accounts.company.fields.${name}`),
  });

  return (
    <>
      <Card>
        <FormTextField
          {...field("legalName")}
          autoComplete="organization"
          onSubmitEditing={onSubmit}
        />
        <FormTextField
          {...field("taxId")}
          optional
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={onSubmit}
        />
        <Select
          label={field("country").label}
          options={countries}
          value={country.field.value}
          onChange={country.field.onChange}
          error={country.fieldState.error?.message}
        />
        <FormTextField {...field("billingAddress")} optional multiline />
      </Card>
      <Card>
        <Select
          label={field("defaultCurrency").label}
          hint={t("accounts.company.currencyHint")}
          options={currencies}
          value={currency.field.value}
          onChange={currency.field.onChange}
          error={currency.fieldState.error?.message}
        />
        <FormTextField
          {...field("defaultMarkup")}
          hint={t("accounts.company.markupHint")}
          inputMode="decimal"
          suffix="%"
          onSubmitEditing={onSubmit}
        />
      </Card>
    </>
  );
}
