import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { Text } from "@/components/common/Text";
import { refusalText } from "@/i18n/i18n";
import type { ReservationForm } from "../form/reservationForm";

interface UnsavedChangesProps {
  changes: Partial<ReservationForm>;
  /** Whoever saved last. Null is the system. */
  changedBy?: string | null;
  /** Left out once the reservation can no longer be changed. */
  onRestore?: () => void;
}

/** "Changed by a colleague", with what the user had typed, to read, copy or put back. */
export function UnsavedChanges({ changes, changedBy, onRestore }: UnsavedChangesProps) {
  const { t } = useTranslation();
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
      title={refusalText("version_conflict")}
      message={t("reservations.amend.conflict", { name: changedBy ?? t("common.system") })}
      action={onRestore && { label: t("reservations.amend.restore"), onPress: onRestore }}
    >
      {typed.map(
        ([field, text]) =>
          text !== undefined && (
            <Text key={field} selectable variant="label">
              {t("common.field.named", {
                label: t(`reservations.field.${field}`),
                value: text || t("reservations.none"),
              })}
            </Text>
          )
      )}
    </Notice>
  );
}
