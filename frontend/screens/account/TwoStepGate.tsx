import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useMe } from "@/hooks/useMe";
import { setMe } from "@/stores/session";
import { TwoStepDueScreen } from "./TwoStepDueScreen";
import { styles } from "./TwoStepDueScreen.styles";

/** Holds back the app until a user who must have two-step sign-in has it, and has saved the codes. */
export function TwoStepGate({ children }: { children: ReactNode }) {
  const me = useMe();
  const [shut, setShut] = useState(me.twoStepDue);
  // An app that was already in use is only hidden, so that its forms keep what was typed.
  const [hasOpened, setHasOpened] = useState(!shut);
  if (me.twoStepDue && !shut) setShut(true);

  function open() {
    setMe({ ...me, twoStepDue: false });
    setShut(false);
    setHasOpened(true);
  }

  return (
    <>
      {hasOpened && <View style={shut ? styles.hidden : styles.page}>{children}</View>}
      {shut && <TwoStepDueScreen onDone={open} />}
    </>
  );
}
