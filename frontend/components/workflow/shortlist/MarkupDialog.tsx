import { markupPercent } from "@staydesk/domain/common/markup";
import { editShortlist } from "@staydesk/domain/workflow/endpoints";
import type { Shortlist } from "@staydesk/domain/workflow/shortlist";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { TextField } from "@/components/common/TextField";
import { ActionError } from "@/components/connection/ActionError";
import { useMutation } from "@/hooks/useMutation";

interface MarkupDialogProps {
  shortlist: Shortlist;
  onClose: () => void;
}

export function MarkupDialog({ shortlist, onClose }: MarkupDialogProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(shortlist.markup);
  const editing = useMutation(editShortlist);
  const { data: markup, error } = markupPercent.safeParse(typed);

  async function save() {
    if (error) return;
    const { request, version } = shortlist;
    const outcome = await editing.run({ params: { id: request.id }, body: { version, markup } });
    if (outcome.ok) onClose();
  }

  return (
    <Dialog
      title={t("workflow.markup.label")}
      onClose={onClose}
      actions={
        <Button
          weight="filled"
          label={t("common.save")}
          busy={editing.busy}
          disabled={!!error}
          onPress={save}
        />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        suffix="%"
        label={t("workflow.markup.field")}
        hint={t("workflow.markup.help")}
        error={error?.issues[0]?.message}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <ActionError error={editing.error} onRetry={save} />
    </Dialog>
  );
}
