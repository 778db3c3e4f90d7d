import { lazy, Suspense, useState, type ReactNode } from "react";
import { useMe } from "@/hooks/useMe";
import { setMe } from "@/stores/session";

const TwoStepDueScreen = lazy(async () => ({
  default: (await import("./TwoStepDueScreen")).TwoStepDueScreen,
}));

/** Holds back the app while the company requires two-step sign-in and the user has none. */
export function TwoStepGate({ children }: { children: ReactNode }) {
  const me = useMe();
  // It stays shut after the server is satisfied, until the recovery codes have been saved.
  const [shut, setShut] = useState(false);
  if (me.twoStepDue && !shut) setShut(true);

  function open() {
    setMe({ ...me, twoStepDue: false });
    setShut(false);
  }

  if (!shut) return children;
  return (
    <Suspense>
      <TwoStepDueScreen onDone={open} />
    </Suspense>
  );
}
