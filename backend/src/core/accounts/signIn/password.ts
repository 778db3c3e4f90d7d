import type { SignedIn } from "@staydesk/domain/accounts/signInEndpoints";
import { Refusal } from "@staydesk/domain/refusal";
import type { Platform } from "../../platform";
import { lockUnchanged } from "../identities";
import { proveCode, provePassword } from "./proofs";
import { startSignIn, type Visitor } from "./start";

export async function signInWithPassword(
  platform: Platform,
  { email, password, code }: { email: string; password: string; code?: string },
  visitor: Visitor
): Promise<SignedIn> {
  const { address } = visitor;
  const { identity, ...user } = await provePassword(platform, { email, password, address });
  if (identity.totpSecret) {
    if (!code) throw new Refusal("code_required");
    const isRight = await proveCode(platform, identity, { ...user, code, address });
    if (!isRight) throw new Refusal("invalid_code");
  }
  return platform.db.transaction().execute(async (db) => {
    await lockUnchanged(db, identity);
    return startSignIn(platform, db, user, { ...visitor, method: "Password" });
  });
}
