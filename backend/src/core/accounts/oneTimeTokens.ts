import type { SignOnRequest } from "@staydesk/domain/accounts/signOnEndpoints";
import type { Instant } from "@staydesk/domain/common/dates";
import type { Database, Tables } from "#infrastructure/database/database";
import { randomToken, sha256 } from "#infrastructure/secrets";
import type { UserKey } from "./members";

/** What each kind of token stands for. */
interface Grants {
  invite: UserKey;
  reset: UserKey;
  /** Someone has been sent to their company's provider. */
  providerVisit: { companyId: string; request: SignOnRequest; nonce: string; verifier: string };
  /** The sign-in page knows who this is, and waits for their two-step code. */
  secondStep: UserKey & { request: SignOnRequest };
  signOnCode: UserKey & { codeChallenge: string };
}

type Purpose = keyof Grants;

interface Moment {
  db: Database;
  now: Instant;
}

export async function issueToken<P extends Purpose>(
  db: Database,
  purpose: P,
  grant: Grants[P],
  expiresAt: Instant
): Promise<string> {
  const token = randomToken();
  const { companyId, userId, ...payload }: Partial<UserKey> & { companyId: string } = grant;
  await db
    .insertInto("oneTimeTokens")
    .values({
      hash: sha256(token),
      purpose,
      companyId,
      userId,
      payload: JSON.stringify(payload),
      expiresAt,
    })
    .execute();
  return token;
}

const grantOf = (row: Tables["oneTimeTokens"] | undefined) =>
  row && { ...JSON.parse(row.payload), companyId: row.companyId, userId: row.userId };

export async function readToken<P extends Purpose>(
  { db, now }: Moment,
  purpose: P,
  token: string
): Promise<Grants[P] | undefined> {
  const row = await db
    .selectFrom("oneTimeTokens")
    .selectAll()
    .where("hash", "=", sha256(token))
    .where("purpose", "=", purpose)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return grantOf(row);
}

/** Of any number of callers at once, one gets the grant. */
export async function spendToken<P extends Purpose>(
  { db, now }: Moment,
  purpose: P,
  token: string
): Promise<Grants[P] | undefined> {
  const row = await db
    .deleteFrom("oneTimeTokens")
    .where("hash", "=", sha256(token))
    .where("purpose", "=", purpose)
    .where("expiresAt", ">", now)
    .returningAll()
    .executeTakeFirst();
  return grantOf(row);
}
