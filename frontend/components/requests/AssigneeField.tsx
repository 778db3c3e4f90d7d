import { useTranslation } from "react-i18next";
import { Select } from "@/components/common/Select";
import { useAssigneeOptions } from "./useAssigneeOptions";

interface AssigneeFieldProps {
  value: string | null;
  /** Shown for an assignee who is not among the active colleagues. */
  name?: string | null;
  onChange: (assigneeId: string | null) => void;
  error?: string;
  disabled?: boolean;
}

export function AssigneeField({ name, ...field }: AssigneeFieldProps) {
  const { t } = useTranslation();
  return (
    <Select
      label={t("requests.fields.assignee")}
      placeholder={name ?? undefined}
      options={[{ value: null, label: t("requests.unassigned") }, ...useAssigneeOptions()]}
      {...field}
    />
  );
}
