import { HOUR, MINUTE, plusTime, SECOND, type Instant } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import { sha256 } from "#infrastructure/secrets";
import type { Platform } from "../platform";

const TRIES_PER_ACCOUNT = 5;
const TRIES_PER_ADDRESS = 30;
const FIRST_WAIT = 30 * SECOND;
const LONGEST_WAIT = 15 * MINUTE;
const MEMORY = HOUR;

type Secret = "password" | "code" | "link" | "reset mail";

export interface Attempt {
  secret: Secret;
  /** Whatever names the account under attack, if anything does. It is stored only as a hash. */
  account?: string;
  address?: string;
}

const accountKey = ({ secret, account }: Attempt) => sha256(`${secret} of ${account}`);

const addressKey = ({ secret, address }: Attempt) => sha256(`${secret} from ${address}`);

const countersOf = (attempt: Attempt) => [
  ...(attempt.address ? [{ key: addressKey(attempt), freeTries: TRIES_PER_ADDRESS }] : []),
  ...(attempt.account ? [{ key: accountKey(attempt), freeTries: TRIES_PER_ACCOUNT }] : []),
];

function refuseUntil(blockedUntil: Instant, now: Instant) {
  const retryAfter = Math.ceil((Date.parse(blockedUntil) - Date.parse(now)) / SECOND);
  if (retryAfter > 0) throw new Refusal("too_many_requests", { retryAfter });
}

/** Refuses while either counter is blocked. Otherwise tells whether the account has failures. */
async function checkCounters({ db, clock }: Platform, attempt: Attempt) {
  const keys = countersOf(attempt).map(({ key }) => key);
  const rows = await db
    .selectFrom("attempts")
    .select(["key", "blockedUntil"])
    .where("key", "in", keys)
    .orderBy("blockedUntil", "desc")
    .execute();
  if (rows[0]) refuseUntil(rows[0].blockedUntil, clock());
  return rows.some(({ key }) => key === accountKey(attempt));
}

/** Each try beyond the free ones doubles the wait. Call it in a transaction. */
export async function countAttempt(db: Database, now: Instant, attempt: Attempt) {
  for (const { key, freeTries } of countersOf(attempt)) {
    const fresh = { failures: 0, blockedUntil: now, expiresAt: plusTime(now, MEMORY) };
    const stored = await db
      .insertInto("attempts")
      .values({ key, ...fresh })
      .onConflict((conflict) => conflict.column("key").doUpdateSet({ key }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const counter = stored.expiresAt > now ? stored : fresh;
    if (counter.failures >= freeTries) refuseUntil(counter.blockedUntil, now);

    const failures = counter.failures + 1;
    const wait = Math.min(FIRST_WAIT * 2 ** (failures - freeTries), LONGEST_WAIT);
    const block = { blockedUntil: plusTime(now, wait), expiresAt: plusTime(now, wait + MEMORY) };
    await db
      .updateTable("attempts")
      .set({ ...counter, failures, ...(failures >= freeTries && block) })
      .where("key", "=", key)
      .execute();
  }
}

export const forgetFailures = (db: Database, attempt: Attempt) =>
  db.deleteFrom("attempts").where("key", "=", accountKey(attempt)).execute();

/**
 * Checks a guess, which is wrong if `verify` gives nothing. The counters are read again afterwards,
 * so that guesses sent all at once learn no more than guesses sent in turn.
 */
export async function throttled<Proof>(
  platform: Platform,
  attempt: Attempt,
  verify: () => Promise<Proof>,
  recordFailure?: (db: Database) => Promise<unknown>
): Promise<Proof> {
  await checkCounters(platform, attempt);
  const proof = await verify();
  if (!proof) {
    await platform.db.transaction().execute(async (db) => {
      await countAttempt(db, platform.clock(), attempt);
      await recordFailure?.(db);
    });
  } else if (await checkCounters(platform, attempt)) {
    await forgetFailures(platform.db, attempt);
  }
  return proof;
}
