import { canBecome, canManage, hasEnded } from "@staydesk/domain/reservations/rules";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { ActionError } from "@/components/connection/ActionError";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { LeaveGuard } from "@/components/layout/LeaveGuard";
import { Screen } from "@/components/layout/Screen";
import { useCancellationTerms } from "@/hooks/useCancellationTerms";
import { useIsWide } from "@/hooks/useIsWide";
import { useMe } from "@/hooks/useMe";
import { useOnline } from "@/hooks/useOnline";
import { refusalText } from "@/i18n/i18n";
import { useFinish } from "@/navigation/useFinish";
import { isBrowser } from "@/services/platform";
import { width } from "@/theme/tokens";
import { formatDateRange } from "@/utils/dates";
import { joined } from "@/utils/stayText";
import { GuestFields } from "../form/GuestFields";
import { RecordFields } from "../form/RecordFields";
import { UnsavedChanges } from "./UnsavedChanges";
import { useAmendment } from "./useAmendment";

export function AmendForm({ reservation }: { reservation: Reservation }) {
  const { id, number, hotel, checkIn, checkOut, status, totalPrice, currency } = reservation;
  const { t } = useTranslation();
  const { replaceScreen } = useFinish();
  const { user } = useMe();
  const online = useOnline();
  const desk = useIsWide(width.desk);
  const scroller = useRef<ScrollView>(null);
  const { form, save, saveThen, busy, error, unsaved, restore } = useAmendment(reservation, () =>
    scroller.current?.scrollTo({ y: 0 })
  );
  const amendable = canBecome(status, "amended");
  const manageable = !hasEnded(status) && canManage(user, reservation);
  const editable = amendable || manageable;
  const rebookable = useCancellationTerms(reservation).possible;
  const hasTyping = form.formState.isDirty || unsaved !== undefined;
  const onSubmit = isBrowser ? save : undefined;

  const footer = (
    <>
      <ActionError error={error} onRetry={save} />
      <OfflineHint />
      <Button
        weight="filled"
        size="lg"
        label={t("common.save")}
        busy={busy}
        disabled={!online}
        onPress={save}
      />
    </>
  );

  return (
    <Screen
      width="form"
      title={t(status === "pending" ? "reservations.detail.editHold" : "reservations.amend.title")}
      subtitle={joined(number, hotel.name, formatDateRange(checkIn, checkOut))}
      scrollRef={scroller}
      footer={editable && footer}
    >
      {unsaved && (
        <UnsavedChanges
          changes={unsaved}
          lastChange={reservation.history.at(-1)}
          onRestore={editable ? restore : undefined}
        />
      )}
      {rebookable && !unsaved && (
        <Notice
          tone="neutral"
          icon="swap-horizontal"
          message={t("reservations.amend.rebookInstead")}
          action={{
            label: t(hasTyping ? "reservations.amend.saveAndRebook" : "reservations.detail.rebook"),
            disabled: !online || busy,
            onPress: () => saveThen(() => replaceScreen("Rebook", { id })),
          }}
        />
      )}
      {amendable && (
        <GuestFields
          control={form.control}
          party={reservation}
          autoFocus={isBrowser && desk && !unsaved}
          onSubmit={onSubmit}
        />
      )}
      {editable ? (
        <RecordFields
          control={form.control}
          net={{ total: totalPrice, currency }}
          onSubmit={onSubmit}
          show={{
            notes: amendable,
            clientReference: manageable,
            sellingPrice: manageable,
            visibility: manageable,
          }}
        />
      ) : (
        <Notice title={t(`reservations.status.${status}`)} message={refusalText("invalid_state")} />
      )}
      <LeaveGuard when={hasTyping} />
    </Screen>
  );
}
