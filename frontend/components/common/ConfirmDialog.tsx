import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Dialog, type DialogProps } from "./Dialog";
import { Text } from "./Text";

interface ConfirmDialogProps extends Omit<DialogProps, "actions" | "flush"> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  /** Disables the button that confirms. */
  disabled?: boolean;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { message, confirmLabel, cancelLabel, onConfirm, danger, busy, disabled, ...rest } = props;
  const { t } = useTranslation();
  // Closing would not call back what has been sent, though it would look so.
  const close = () => void (busy || props.onClose());
  const actions = (
    <>
      <Button label={cancelLabel ?? t("common.cancel")} disabled={busy} onPress={close} />
      <Button
        weight="filled"
        tone={danger ? "danger" : "accent"}
        label={confirmLabel}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Dialog {...rest} onClose={close} actions={actions}>
      {!!message && <Text tone="muted">{message}</Text>}
      {props.children}
    </Dialog>
  );
}
