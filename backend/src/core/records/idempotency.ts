import { DAY, plusTime } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import { acrossCompanies } from "#infrastructure/database/scope";
import { sha256 } from "#infrastructure/secrets";
import type { Context } from "../context";
import type { Platform } from "../platform";

const KEY_LIFETIME = 7 * DAY;

interface Attempt<Reply> {
  key: string;
  /** Whatever tells this call from another: the route and its input. */
  call: unknown;
  /** The reservation that the call made, if it is a booking. */
  booked?(reply: Reply): string;
}

/**
 * Does `change` once per key, inside the caller's transaction. A twin that arrives meanwhile waits
 * on the key's row; a refusal rolls the key back with everything else.
 */
export async function oncePerKey<Reply>(
  { scope, user, now }: Context,
  { key, call, booked }: Attempt<Reply>,
  change: () => Promise<Reply>
): Promise<Reply> {
  const fingerprint = sha256(JSON.stringify(call));
  const identity = { userId: user.id, key };
  const claimed = await scope
    .insert("idempotencyKeys", { ...identity, fingerprint, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("key")
    .executeTakeFirst();

  if (!claimed) {
    const first = await scope
      .select("idempotencyKeys")
      .select(["fingerprint", "reply"])
      .where((row) => row.and(identity))
      .executeTakeFirstOrThrow();
    if (first.fingerprint !== fingerprint) throw new Refusal("idempotency_mismatch");
    return JSON.parse(first.reply ?? "null");
  }

  const reply = await change();
  await scope
    .update("idempotencyKeys")
    .set({ reply: JSON.stringify(reply), reservationId: booked?.(reply) ?? null })
    .where((row) => row.and(identity))
    .execute();
  return reply;
}

export async function reservationBookedWith({ scope, user }: Context, key: string) {
  const attempt = await scope
    .select("idempotencyKeys")
    .select("reservationId")
    .where((row) => row.and({ userId: user.id, key }))
    .executeTakeFirst();
  return attempt?.reservationId;
}

export const pruneIdempotencyKeys = ({ db, clock }: Platform) =>
  acrossCompanies(db)
    .deleteFrom("idempotencyKeys")
    .where("reservationId", "is", null)
    .where("createdAt", "<", plusTime(clock(), -KEY_LIFETIME))
    .execute();
