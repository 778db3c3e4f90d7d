import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useCommentDraftsStore } from "@/stores/commentDrafts";
import { useCommentQueueStore } from "@/stores/commentQueue";
import { signOutByHand } from "@/stores/signIn";

/** Signs out, after a warning if that would drop comments that have not been sent. */
export function SignOutButton(props: Partial<ButtonProps>) {
  const { t } = useTranslation();
  const drafts = useCommentDraftsStore((typed) => Object.keys(typed).length);
  const unsent = useCommentQueueStore(({ comments }) => comments.length) + drafts;
  const [warning, setWarning] = useState(false);
  return (
    <>
      <Button
        icon="log-out-outline"
        label={t("connection.signOut.action")}
        onPress={unsent > 0 ? () => setWarning(true) : signOutByHand}
        {...props}
      />
      <ConfirmDialog
        danger
        open={warning && unsent > 0}
        title={t("connection.signOut.title")}
        message={t("connection.signOut.unsent", { count: unsent })}
        confirmLabel={t("connection.signOut.confirm")}
        cancelLabel={t("connection.signOut.cancel")}
        onConfirm={signOutByHand}
        onClose={() => setWarning(false)}
      />
    </>
  );
}
