import type { Instant } from "@staydesk/domain/common/dates";
import { customAlphabet } from "nanoid";
import { Secret, TOTP } from "otpauth";
import type { Database } from "#infrastructure/database/database";
import type { IdentityRow } from "#infrastructure/database/tables/accounts";
import { sha256 } from "#infrastructure/secrets";

const RECOVERY_CODES = 10;

/** Six groups make 120 bits, which is beyond guessing even under a fast hash. */
const GROUPS = 6;
const randomGroup = customAlphabet("23456789abcdefghijkmnpqrstuvwxyz", 4);

const bare = (code: string) => code.toLowerCase().replace(/[\s-]/g, "");

export function newTotpSecret(email: string) {
  const totp = new TOTP({ issuer: "Staydesk", label: email, secret: new Secret() });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** The time step that `code` belongs to, allowing for a clock that is one step off. */
export function stepOf(secret: string, code: string, now: Instant): number | undefined {
  const token = bare(code);
  if (!/^\d{6}$/.test(token)) return undefined;
  const totp = new TOTP({ secret });
  const timestamp = Date.parse(now);
  const drift = totp.validate({ token, timestamp, window: 1 });
  return drift === null ? undefined : totp.counter({ timestamp }) + drift;
}

export const dropRecoveryCodes = (db: Database, identityId: string) =>
  db.deleteFrom("recoveryCodes").where("identityId", "=", identityId).execute();

export async function replaceRecoveryCodes(db: Database, identityId: string): Promise<string[]> {
  const codes = Array.from({ length: RECOVERY_CODES }, () =>
    Array.from({ length: GROUPS }, () => randomGroup()).join("-")
  );
  await dropRecoveryCodes(db, identityId);
  await db
    .insertInto("recoveryCodes")
    .values(codes.map((code) => ({ identityId, hash: sha256(bare(code)) })))
    .execute();
  return codes;
}

/** Either kind of code works once, however many callers present it together. */
export async function spendCode(
  { db, now }: { db: Database; now: Instant },
  { id, totpSecret }: IdentityRow,
  code: string
): Promise<boolean> {
  const step = totpSecret ? stepOf(totpSecret, code, now) : undefined;
  const spending =
    step === undefined
      ? db
          .deleteFrom("recoveryCodes")
          .where("identityId", "=", id)
          .where("hash", "=", sha256(bare(code)))
          .returning("hash")
      : db
          .updateTable("identities")
          .set({ totpLastStep: step })
          .where("id", "=", id)
          .where("totpLastStep", "<", step)
          .returning("id");
  return (await spending.execute()).length > 0;
}
