import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { isFinish } from "@/navigation/useFinish";
import { isBrowser } from "@/services/platform";

const askBeforeUnload = (event: BeforeUnloadEvent) => event.preventDefault();

/** Asks before a half-filled form is left. `useFinish` passes unasked. */
export function LeaveGuard({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(when, ({ data: { action } }) =>
    isFinish(action) ? navigation.dispatch(action) : setLeaving(action)
  );

  useEffect(() => {
    if (!isBrowser || !when) return;
    addEventListener("beforeunload", askBeforeUnload);
    return () => removeEventListener("beforeunload", askBeforeUnload);
  }, [when]);

  if (!leaving) return null;
  return (
    <ConfirmDialog
      danger
      title={t("common.leave.title")}
      message={t("common.leave.message")}
      cancelLabel={t("common.leave.stay")}
      confirmLabel={t("common.leave.discard")}
      onClose={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
    />
  );
}
