import { linkPaths, type LinkKind } from "@staydesk/domain/accounts/linkEndpoints";
import type { Instant } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import { newId } from "#infrastructure/ids";
import type { Settings } from "#infrastructure/settings";
import type { CompanyContext } from "../context";
import type { Platform } from "../platform";
import type { UserKey } from "./members";
import { issueToken, readToken } from "./oneTimeTokens";
import { throttled } from "./throttle";

export interface Link extends UserKey {
  kind: LinkKind;
  expiresAt: Instant;
}

export const linkExpired = () => new Refusal("link_expired");

const voidTokens = (db: Database, { kind, userId }: Link) =>
  db.deleteFrom("oneTimeTokens").where("userId", "=", userId).where("purpose", "=", kind).execute();

/** Only the newest link of a kind works. */
export async function makeLinkUrl(db: Database, publicUrl: string, link: Link) {
  const { kind, companyId, userId, expiresAt } = link;
  await voidTokens(db, link);
  const token = await issueToken(db, kind, { companyId, userId }, expiresAt);
  return `${publicUrl}${linkPaths[kind]}#token=${token}`;
}

const unqueue = (db: Database, { kind, userId }: Link) =>
  db.deleteFrom("outbox").where("userId", "=", userId).where("kind", "=", kind).execute();

/** The URL for someone to pass on. No mail that is still waiting may replace it later. */
export async function revealLink({ db }: CompanyContext, { publicUrl }: Settings, link: Link) {
  await unqueue(db, link);
  return makeLinkUrl(db, publicUrl, link);
}

/** Queues the link for mailing, or on a server that sends no mail returns its URL. */
export async function deliverLink(context: CompanyContext, settings: Settings, link: Link) {
  if (!settings.smtpUrl) return revealLink(context, settings, link);
  const { db, now } = context;
  await unqueue(db, link);
  await voidTokens(db, link);
  await db
    .insertInto("outbox")
    .values({ id: newId(), ...link, tries: 0, dueAt: now })
    .execute();
  return undefined;
}

/** Whose link this is. It stays usable. */
export async function openLink(platform: Platform, kind: LinkKind, token: string, address: string) {
  const holder = await throttled(platform, { secret: "link", address }, () =>
    readToken({ db: platform.db, now: platform.clock() }, kind, token)
  );
  if (!holder) throw linkExpired();
  return holder;
}
