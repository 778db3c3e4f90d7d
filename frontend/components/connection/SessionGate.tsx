import { useEffect, useEffectEvent, type ReactNode } from "react";
import { ErrorState } from "@/components/common/ErrorState";
import { Column } from "@/components/common/Flex";
import { useAction } from "@/hooks/useAction";
import { translateMessage } from "@/i18n/i18n";
import { watchReconnect } from "@/stores/connection";
import { useSessionStore } from "@/stores/session";
import { resumeSession } from "@/stores/signIn";

function Resuming() {
  const { run, error } = useAction<null, void>(resumeSession);
  const resume = useEffectEvent(() => void run(null));
  useEffect(() => {
    resume();
    return watchReconnect(() => resume());
  }, []);

  if (!error) return null;
  return (
    <Column fill justify="center" role="main">
      <ErrorState message={translateMessage(error.message)} onRetry={() => run(null)} />
    </Column>
  );
}

/** Draws nothing of the app until it is known whether the last sign-in still stands. */
export function SessionGate({ children }: { children: ReactNode }) {
  return useSessionStore(({ status }) => status === "starting") ? <Resuming /> : children;
}
