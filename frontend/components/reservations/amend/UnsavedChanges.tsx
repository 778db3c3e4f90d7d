import type { StatusEvent } from "@staydesk/domain/common/history";
import { useTranslation } from "react-i18next";
import { NamedValue } from "@/components/common/NamedValue";
import { Notice } from "@/components/common/Notice";
import { useMe } from "@/hooks/useMe";
import { refusalText } from "@/i18n/i18n";
import type { ReservationForm } from "../form/reservationForm";

interface UnsavedChangesProps {
  changes: Partial<ReservationForm>;
  lastChange: StatusEvent | undefined;
  /** Left out once the reservation can no longer be changed. */
  onRestore?: () => void;
}

/** "Changed by a colleague", with what the user had typed, to read, copy or put back. */
export function UnsavedChanges({ changes, lastChange, onRestore }: UnsavedChangesProps) {
  const { t } = useTranslation();
  // A save of their own whose reply was lost, or one from their other device.
  const isOwn = lastChange?.byUser === useMe().user.id;
  const name = lastChange?.byName ?? t("common.system");
  const { guests, clientReference, notes, sellingPrice, visibility } = changes;
  const typed = [
    ["guests", guests?.map(({ fullName }) => fullName).join(", ")],
    ["clientReference", clientReference],
    ["notes", notes],
    ["sellingPrice", sellingPrice],
    ["visibility", visibility && t(`common.visibility.${visibility}`)],
  ] as const;

  return (
    <Notice
      tone="warning"
      title={isOwn ? t("reservations.amend.savedEarlier") : refusalText("version_conflict")}
      message={t("reservations.amend.conflict", { name, context: isOwn ? "own" : undefined })}
      action={onRestore && { label: t("reservations.amend.restore"), onPress: onRestore }}
    >
      {typed.map(
        ([field, text]) =>
          text !== undefined && (
            <NamedValue
              key={field}
              label={t(`reservations.field.${field}`)}
              value={text || t("reservations.none")}
            />
          )
      )}
    </Notice>
  );
}
