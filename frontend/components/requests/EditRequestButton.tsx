import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/common/IconButton";
import { useShortcuts } from "@/hooks/useShortcuts";
import { openScreen } from "@/navigation/navigate";

export function EditRequestButton({ id }: { id: string }) {
  const label = useTranslation().t("requests.form.edit");
  const edit = () => openScreen("EditRequest", { id });
  useShortcuts([{ keys: ["d"], label, run: edit }]);
  return <IconButton icon="create-outline" label={label} onPress={edit} />;
}
