import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/common/Button";

/** Shows only "Edit", to fit beside a title. Its `label` is read out. */
export function EditButton({ label, ...rest }: ButtonProps) {
  const { t } = useTranslation();
  return (
    <Button size="sm" icon="create-outline" label={t("common.edit")} aria-label={label} {...rest} />
  );
}
