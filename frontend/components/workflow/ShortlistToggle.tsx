import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { Stay } from "@staydesk/domain/catalog/stay";
import { addOption, getShortlist, removeOption } from "@staydesk/domain/workflow/endpoints";
import { isSameOption } from "@staydesk/domain/workflow/shortlist";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { showToast } from "@/components/common/Toast";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { useQuery } from "@/hooks/useQuery";
import { translateMessage } from "@/i18n/i18n";

interface ShortlistToggleProps {
  requestId: string;
  offer: Offer;
  stay: Stay;
}

/** Puts an offer on a request's shortlist, or takes it off again. */
export function ShortlistToggle({ requestId, offer, stay }: ShortlistToggleProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const params = { id: requestId };
  const { data } = useQuery(getShortlist, { params });
  const adding = useMutation(addOption);
  const removing = useMutation(removeOption);

  const { checkIn, checkOut, rooms, adults } = stay;
  const body = { offerId: offer.id, checkIn, checkOut, rooms, adults };
  const listed = data?.options.find((option) => isSameOption(option, body));
  const label = t(listed ? "workflow.shortlist.added" : "workflow.shortlist.add");

  async function toggle() {
    const outcome = listed
      ? await removing.run({ params: { ...params, optionId: listed.id } })
      : await adding.run({ params, body });
    if (!outcome.ok) showToast(translateMessage(outcome.error.message), "danger");
  }

  return (
    <Button
      size="sm"
      label={label}
      aria-label={t("workflow.shortlist.toggle", {
        state: label,
        room: offer.roomType,
        supplier: offer.supplier,
      })}
      icon={listed ? "bookmark" : "bookmark-outline"}
      tone={listed ? "accent" : "neutral"}
      busy={adding.busy || removing.busy}
      disabled={!online}
      onPress={toggle}
    />
  );
}
