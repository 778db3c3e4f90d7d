import type { RequestFields } from "@staydesk/domain/requests/inputs";
import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NamedValue } from "@/components/common/NamedValue";
import { Notice } from "@/components/common/Notice";
import { refusalText } from "@/i18n/i18n";
import { formatDay } from "@/utils/dates";

interface RequestConflictProps {
  saved: CrmRequest;
  control: Control<RequestFields>;
}

/** "Changed by a colleague", with each saved value that saving the form would replace. */
export function RequestConflict({ saved, control }: RequestConflictProps) {
  const { t } = useTranslation();
  const typed = useWatch({ control });
  const values = [
    ["clientName", "clientName", saved.clientName],
    ["clientContact", "clientContact", saved.clientContact],
    ["subject", "subject", saved.subject],
    ["description", "description", saved.description],
    ["priority", "priority", t(`requests.priority.${saved.priority}`)],
    ["assigneeId", "assignee", saved.assigneeName],
    ["followUpAt", "followUp", saved.followUpAt && formatDay(saved.followUpAt)],
    ["visibility", "visibility", t(`common.visibility.${saved.visibility}`)],
  ] as const;

  return (
    <Notice
      tone="warning"
      title={refusalText("version_conflict")}
      message={t("requests.form.conflict")}
    >
      {values
        .filter(([field]) => typed[field] !== saved[field])
        .map(([field, label, text]) => (
          <NamedValue
            key={field}
            label={t(`requests.fields.${label}`)}
            value={text || t("requests.fields.none")}
          />
        ))}
    </Notice>
  );
}
