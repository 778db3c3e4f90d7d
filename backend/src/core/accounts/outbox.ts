import type { LinkKind } from "@staydesk/domain/accounts/linkEndpoints";
import { MINUTE, plusTime } from "@staydesk/domain/common/dates";
import type { Tables } from "#infrastructure/database/database";
import { sendMail, type Mail } from "#infrastructure/mail";
import type { Platform } from "../platform";
import { makeLinkUrl } from "./links";
import { membershipOf, type UserKey } from "./members";

/** Longer than a try can take, so that no other server picks up a mail that is being sent. */
const FIRST_RETRY = MINUTE;
const LONGEST_RETRY = 30 * MINUTE;

const wording: Record<LinkKind, (company: string, url: string) => Omit<Mail, "to">> = {
  invite: (company, url) => ({
    subject: `Join ${company} on Staydesk`,
    text: `${company} has invited you to Staydesk, to compare hotel prices and make reservations for its clients.

Open this link to set up your account. It works once, for 7 days.

${url}

If you did not expect this mail, ignore it. No account is made until you use the link.
`,
  }),
  reset: (company, url) => ({
    subject: "Reset your Staydesk password",
    text: `Open this link to choose a new password for your account with ${company}. It works once, for an hour.

${url}

If you did not expect this mail, ignore it. Your password stays as it is.
`,
  }),
};

export async function mailLink(platform: Platform, kind: LinkKind, to: UserKey, url: string) {
  const { email, legalName } = await membershipOf(platform.db, to);
  await sendMail(platform.settings, { to: email, ...wording[kind](legalName, url) });
}

/** Books the next try before making this one, so that a crash or a failure loses nothing. */
const claim = ({ db, clock, settings }: Platform, mail: Tables["outbox"]) =>
  db.transaction().execute(async (transaction) => {
    const wait = Math.min(FIRST_RETRY * 2 ** mail.tries, LONGEST_RETRY);
    const claimed = await transaction
      .updateTable("outbox")
      .set({ tries: mail.tries + 1, dueAt: plusTime(clock(), wait) })
      .where("id", "=", mail.id)
      .where("tries", "=", mail.tries)
      .returning("id")
      .executeTakeFirst();
    return claimed && makeLinkUrl(transaction, settings.publicUrl, mail);
  });

export async function sendDueMail(platform: Platform) {
  const { db, clock, settings, log } = platform;
  if (!settings.smtpUrl) return;
  const due = await db
    .selectFrom("outbox")
    .selectAll()
    .where("dueAt", "<=", clock())
    .where("expiresAt", ">", clock())
    .orderBy("dueAt")
    .limit(10)
    .execute();

  async function send(mail: Tables["outbox"]) {
    const url = await claim(platform, mail);
    if (!url) return;
    await mailLink(platform, mail.kind, mail, url);
    await db.deleteFrom("outbox").where("id", "=", mail.id).execute();
  }
  await Promise.all(
    due.map((mail) => send(mail).catch((err) => log.warn({ err }, "mail failed, to be retried")))
  );
}
