import type { Stay } from "@staydesk/domain/catalog/stay";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { useOnline } from "@/hooks/useOnline";
import { hasValidDates } from "./stayFaults";
import { DateFields, PartyFields } from "./StayFields";

interface StayDialogProps {
  stay: Stay;
  onChange: (stay: Stay) => void;
  onClose: () => void;
}

/** Other dates or rooms at the same hotel. */
export function StayDialog({ stay, onChange, onClose }: StayDialogProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [draft, setDraft] = useState(stay);
  const change = (changes: Partial<Stay>) => setDraft({ ...draft, ...changes });

  const submit = (
    <Button
      weight="filled"
      label={t("search.compare.showOffers")}
      disabled={!online || !hasValidDates(draft)}
      onPress={() => {
        onClose();
        onChange(draft);
      }}
    />
  );
  return (
    <Dialog title={t("search.compare.changeStay")} onClose={onClose} actions={submit}>
      <DateFields value={draft} onChange={change} />
      <PartyFields value={draft} onChange={change} />
      <OfflineHint />
    </Dialog>
  );
}
