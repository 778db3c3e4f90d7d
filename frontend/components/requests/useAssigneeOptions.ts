import { useTranslation } from "react-i18next";
import type { Option } from "@/components/common/OptionList";
import { useEveryUser } from "@/hooks/useEveryUser";
import { useMe } from "@/hooks/useMe";

/** First the choice that is no one in particular, then the user, then active colleagues by name. */
export function useAssigneeOptions<None>(noneLabel: string, none: None): Option<string | None>[] {
  const { t } = useTranslation();
  const { user } = useMe();
  const colleagues = useEveryUser()
    .items.filter(({ id, status }) => status === "active" && id !== user.id)
    .map(({ id, fullName }) => ({ value: id, label: fullName }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return [
    { value: none, label: noneLabel },
    { value: user.id, label: user.fullName, detail: t("requests.me") },
    ...colleagues,
  ];
}
