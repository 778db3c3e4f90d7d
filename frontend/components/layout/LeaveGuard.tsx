import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { isFinish } from "@/navigation/useFinish";
import { isBrowser } from "@/services/platform";

const askBeforeUnload = (event: BeforeUnloadEvent) => event.preventDefault();

interface LeaveGuardProps {
  when: boolean;
  wording?: "common.leave" | "accounts.twoStep.codes.leave";
}

/** Asks before a half-filled form is left. `useFinish` passes unasked. */
export function LeaveGuard({ when, wording = "common.leave" }: LeaveGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(when, ({ data: { action } }) =>
    isFinish(action) ? navigation.dispatch(action) : setLeaving(action)
  );

  // A browser's Back can close a form in another tab, and the question must show which is meant.
  useEffect(() => {
    if (leaving && !navigation.isFocused()) {
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    }
  }, [leaving, navigation, name, params]);

  useEffect(() => {
    if (!isBrowser || !when) return;
    addEventListener("beforeunload", askBeforeUnload);
    return () => removeEventListener("beforeunload", askBeforeUnload);
  }, [when]);

  if (!leaving) return null;
  return (
    <ConfirmDialog
      danger
      title={t(`${wording}.title`)}
      message={t(`${wording}.message`)}
      cancelLabel={t(`${wording}.stay`)}
      confirmLabel={t(`${wording}.discard`)}
      onClose={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
    />
  );
}
