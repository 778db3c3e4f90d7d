import { useShallow } from "zustand/react/shallow";
import { useSessionStore } from "@/stores/session";

/** Whether somebody is signed in, and if not, why the last sign-in ended. */
export const useSession = () =>
  useSessionStore(
    useShallow(({ status, me, endReason }) => ({
      signedIn: status === "signedIn",
      me: status === "signedIn" ? me : undefined,
      endReason,
    }))
  );
