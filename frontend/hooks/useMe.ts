import type { Me } from "@staydesk/domain/accounts/schemas";
import { useSessionStore } from "@/stores/session";

/** The user and their company, for screens that only a signed-in user reaches. */
export function useMe(): Me {
  const me = useSessionStore((session) => session.me);
  if (!me) throw new Error("useMe needs a signed-in user");
  return me;
}
