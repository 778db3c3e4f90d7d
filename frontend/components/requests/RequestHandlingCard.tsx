import type { RequestFields } from "@staydesk/domain/requests/inputs";
import { canChangeVisibility } from "@staydesk/domain/requests/rules";
import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useController, type Control, type FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Segmented } from "@/components/common/Segmented";
import { Select } from "@/components/common/Select";
import { useMe } from "@/hooks/useMe";
import { FollowUpField } from "./FollowUpField";
import { ReservationField } from "./ReservationField";
import { useAssigneeOptions } from "./useAssigneeOptions";
import { priorityOptions } from "./wording";

function useChoice<Name extends FieldPath<RequestFields>>(
  control: Control<RequestFields>,
  name: Name
) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

interface RequestHandlingCardProps {
  control: Control<RequestFields>;
  /** The request being edited. Its reservations are linked from its detail instead. */
  existing?: CrmRequest;
}

/** The part of the form that says who will see to it, and how soon. */
export function RequestHandlingCard({ control, existing }: RequestHandlingCardProps) {
  const { t } = useTranslation();
  const { user } = useMe();
  const assignees = useAssigneeOptions(t("requests.unassigned"), null);
  const priority = useChoice(control, "priority");
  const assignee = useChoice(control, "assigneeId");
  const followUp = useChoice(control, "followUpAt");
  const reservation = useChoice(control, "reservationId");
  const visibility = useChoice(control, "visibility");

  return (
    <Card>
      <Segmented
        field
        label={t("requests.fields.priority")}
        options={priorityOptions()}
        {...priority}
      />
      <Select
        label={t("requests.fields.assignee")}
        // Names an assignee who has since been deactivated.
        placeholder={existing?.assigneeName ?? undefined}
        options={assignees}
        {...assignee}
      />
      <FollowUpField {...followUp} />
      {!existing && <ReservationField {...reservation} />}
      <Segmented
        field
        label={t("requests.fields.visibility")}
        hint={visibility.value === "own" ? t("requests.fields.privateHint") : undefined}
        options={(["company", "own"] as const).map((value) => ({
          value,
          label: t(`common.visibility.${value}`),
        }))}
        disabled={existing && !canChangeVisibility(user, existing)}
        {...visibility}
      />
    </Card>
  );
}
