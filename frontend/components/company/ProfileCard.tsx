import { countryName } from "@staydesk/domain/accounts/countries";
import type { Company } from "@staydesk/domain/accounts/schemas";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { DetailRow } from "@/components/common/DetailRow";
import { openScreen } from "@/navigation/navigate";

export function ProfileCard({ company, editable }: { company: Company; editable: boolean }) {
  const { t } = useTranslation();
  const shown = {
    legalName: company.legalName,
    taxId: company.taxId,
    country: countryName(company.country),
    defaultCurrency: company.defaultCurrency,
    defaultMarkup: t("accounts.company.percent", { value: company.defaultMarkup }),
    billingAddress: company.billingAddress,
  };
  const edit = (
    <Button
      size="sm"
      icon="create-outline"
      label={t("common.edit")}
      onPress={() => openScreen("CompanyProfile")}
    />
  );

  return (
    <Card title={t("accounts.company.profile")} action={editable && edit}>
      {(Object.keys(shown) as (keyof typeof shown)[]).map((field) => (
        <DetailRow key={field} label={t(`accounts.company.fields.${field}`)}>
          {shown[field] || t("accounts.company.notSet")}
        </DetailRow>
      ))}
    </Card>
  );
}
