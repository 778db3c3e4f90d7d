import { changeUser, getOpenWork, type Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Select } from "@/components/common/Select";
import { Skeleton } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { showToast } from "@/components/common/Toast";
import { ActionError } from "@/components/connection/ActionError";
import { QueryView } from "@/components/connection/QueryView";
import { useEveryUser } from "@/hooks/useEveryUser";
import { useMe } from "@/hooks/useMe";
import { useMutation } from "@/hooks/useMutation";
import { useQuery } from "@/hooks/useQuery";
import { nameOf } from "./Colleague";
import { describeWork } from "./openWork";

interface DeactivateDialogProps {
  colleague: Colleague;
  onClose: () => void;
}

/** For someone who is already deactivated, it only hands over the work that they left. */
export function DeactivateDialog({ colleague, onClose }: DeactivateDialogProps) {
  const { t } = useTranslation();
  const { id, version } = colleague;
  const { user } = useMe();
  const [step] = useState(colleague.status === "active" ? ("leaving" as const) : ("left" as const));
  const work = useQuery(getOpenWork, { params: { id } });
  const successors = useEveryUser().items.filter((it) => it.status === "active" && it.id !== id);
  const [successor, setSuccessor] = useState(id === user.id ? undefined : user.id);
  const { run, busy, error } = useMutation(changeUser);
  const name = nameOf(colleague);
  const summary = work.data && describeWork(work.data);

  async function confirm() {
    const handOverTo = summary ? successor : undefined;
    const body = { version, status: "deactivated", handOverTo } as const;
    if (!(await run({ params: { id }, body })).ok) return;
    showToast(t(`accounts.users.deactivate.${step}.done`, { name }));
    onClose();
  }

  const options = [
    ...successors.map((it) => ({ value: it.id, label: it.fullName, detail: it.email })),
    ...(step === "leaving"
      ? [
          {
            value: undefined,
            label: t("accounts.users.deactivate.nobody"),
            detail: t("accounts.users.deactivate.nobodyDetail"),
          },
        ]
      : []),
  ];
  return (
    <ConfirmDialog
      danger={step === "leaving"}
      title={t(`accounts.users.deactivate.${step}.heading`, { name })}
      message={t(`accounts.users.deactivate.${step}.message`)}
      confirmLabel={t(`accounts.users.deactivate.${step}.confirm`)}
      disabled={work.status === "loading"}
      busy={busy}
      onConfirm={confirm}
      onClose={onClose}
    >
      <QueryView query={work} skeleton={<Skeleton />}>
        {() =>
          summary ? (
            <Select
              label={t("accounts.users.deactivate.handOverTo")}
              hint={summary}
              options={options}
              value={successor}
              onChange={setSuccessor}
            />
          ) : (
            <Text variant="small">{t("accounts.users.deactivate.noWork")}</Text>
          )
        }
      </QueryView>
      <ActionError error={error} />
    </ConfirmDialog>
  );
}
