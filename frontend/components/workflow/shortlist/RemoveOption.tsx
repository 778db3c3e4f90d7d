import { removeOption } from "@staydesk/domain/workflow/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconButton } from "@/components/common/IconButton";
import { ActionError } from "@/components/connection/ActionError";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import type { OptionProps } from "./OptionActions";
import { styles } from "./OptionCard.styles";

/** It asks first, because the quoted price goes with the option and the client knows it by its number. */
export function RemoveOption({ shortlist, option, position }: OptionProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const removing = useMutation(removeOption);
  const remove = () => removing.run({ params: { id: shortlist.request.id, optionId: option.id } });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t("workflow.option.remove", { position })}
        disabled={!online}
        style={styles.remove}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        open={asking}
        title={t("workflow.option.removeTitle", { position })}
        message={t("workflow.option.removeHelp", {
          context: position < shortlist.options.length ? "renumbers" : undefined,
          hotel: option.hotel.name,
        })}
        cancelLabel={t("workflow.option.keep")}
        confirmLabel={t("workflow.option.removeConfirm")}
        busy={removing.busy}
        disabled={!online}
        onClose={() => setAsking(false)}
        onConfirm={remove}
      >
        <ActionError error={removing.error} onRetry={remove} />
      </ConfirmDialog>
    </>
  );
}
