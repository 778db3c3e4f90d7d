import { useTranslation } from "react-i18next";
import { Text } from "./Text";

/** `Notes: Late arrival`, as a line that can be copied. */
export function NamedValue({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  return (
    <Text selectable variant="label">
      {t("common.field.named", { label, value })}
    </Text>
  );
}
