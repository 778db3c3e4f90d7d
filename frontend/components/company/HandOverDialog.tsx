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

/** A hand-over alone, or as part of deactivating a colleague or oneself. */
export type Occasion = "handOver" | "deactivate" | "resign";

interface HandOverDialogProps {
  occasion: Occasion;
  colleague: Colleague;
  onClose: () => void;
}

export function HandOverDialog({ occasion, colleague, onClose }: HandOverDialogProps) {
  const { t } = useTranslation();
  const { id, version } = colleague;
  const { user } = useMe();
  const work = useQuery(getOpenWork, { params: { id } });
  const successors = useEveryUser().items.filter((it) => it.status === "active" && it.id !== id);
  const [successor, setSuccessor] = useState(id === user.id ? undefined : user.id);
  const { run, busy, error } = useMutation(changeUser);
  const name = nameOf(colleague);
  const isLeaving = occasion !== "handOver";
  const summary = work.data && describeWork(work.data);
  const handOverTo = summary ? successor : undefined;

  async function confirm() {
    const body = { version, status: isLeaving ? "deactivated" : undefined, handOverTo } as const;
    if (!(await run({ params: { id }, body })).ok) return;
    showToast(t(`accounts.work.${occasion}.done`, { name }));
    onClose();
  }

  const people = successors.map((it) => ({ value: it.id, label: it.fullName, detail: it.email }));
  const nobody = {
    value: undefined,
    label: t("accounts.work.nobody"),
    detail: t("accounts.work.nobodyDetail"),
  };
  return (
    <ConfirmDialog
      danger={isLeaving}
      title={t(`accounts.work.${occasion}.title`)}
      message={t(`accounts.work.${occasion}.message`, { name })}
      confirmLabel={t(`accounts.work.${occasion}.confirm`)}
      disabled={isLeaving ? !work.data : !handOverTo}
      busy={busy}
      onConfirm={confirm}
      onClose={onClose}
    >
      <QueryView query={work} skeleton={<Skeleton />}>
        {() =>
          summary ? (
            <Select
              label={t("accounts.work.handOverTo")}
              hint={summary}
              options={isLeaving ? [...people, nobody] : people}
              value={successor}
              onChange={setSuccessor}
            />
          ) : (
            <Text variant="small">{t("accounts.work.none")}</Text>
          )
        }
      </QueryView>
      <ActionError error={error} />
    </ConfirmDialog>
  );
}
