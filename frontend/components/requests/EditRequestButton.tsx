import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/common/IconButton";
import { openScreen } from "@/navigation/navigate";

export function EditRequestButton({ request: { id, status } }: { request: CrmRequest }) {
  const { t } = useTranslation();
  if (status === "closed") return null;
  return (
    <IconButton
      icon="create-outline"
      label={t("requests.form.edit")}
      onPress={() => openScreen("EditRequest", { id })}
    />
  );
}
