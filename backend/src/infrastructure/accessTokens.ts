import { createHmac, subtle } from "node:crypto";
import { MINUTE, plusTime, SECOND, type Instant } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import { errors, jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import type { Database } from "./database/database";
import { loadSecret } from "./secrets";

const LIFETIME = 10 * MINUTE;

interface Claims {
  sid: string;
  exp: number;
}

/** An access token names a sign-in and nothing else: role and status are read on every call. */
export async function loadAccessTokens(db: Database) {
  const key = await subtle.importKey(
    "raw",
    await loadSecret(db, "access-tokens"),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"]
  );

  const refreshKey = await loadSecret(db, "refresh-tokens");

  // Checking a signature goes through the thread pool, which takes about as long as a search.
  const verified = new LRUCache<string, Claims>({ max: 10_000 });

  return {
    /** Derived, not drawn, so that repeating a refresh whose reply was lost gives the same token. */
    successorOf: (refreshToken: string): string =>
      createHmac("sha256", refreshKey).update(refreshToken).digest("base64url"),

    issue: (signInId: string, now: Instant): Promise<string> =>
      new SignJWT({ sid: signInId })
        .setProtectedHeader({ alg: "HS256" })
        .setExpirationTime(new Date(plusTime(now, LIFETIME)))
        .sign(key),

    async signInIdOf(token: string, now: Instant): Promise<string> {
      const known = verified.get(token);
      if (known && Date.parse(now) < known.exp * SECOND) return known.sid;
      try {
        const options = { algorithms: ["HS256"], currentDate: new Date(now) };
        const { payload } = await jwtVerify<Claims>(token, key, options);
        verified.set(token, payload);
        return payload.sid;
      } catch (error) {
        throw new Refusal(
          error instanceof errors.JWTExpired ? "token_expired" : "access_restricted"
        );
      }
    },
  };
}

export type AccessTokens = Awaited<ReturnType<typeof loadAccessTokens>>;
