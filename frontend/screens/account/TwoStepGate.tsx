import { useState, type ReactNode } from "react";
import { useMe } from "@/hooks/useMe";
import { setMe } from "@/stores/session";
import { TwoStepDueScreen } from "./TwoStepDueScreen";

/** Holds back the app until a user who must have two-step sign-in has it, and has saved the codes. */
export function TwoStepGate({ children }: { children: ReactNode }) {
  const me = useMe();
  const [showingCodes, setShowingCodes] = useState(false);

  function onShowCodes(showing: boolean) {
    setShowingCodes(showing);
    setMe({ ...me, twoStepDue: false });
  }

  if (!me.twoStepDue && !showingCodes) return children;
  return <TwoStepDueScreen onShowCodes={onShowCodes} />;
}
