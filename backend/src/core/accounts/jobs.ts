import { DAY, plusTime } from "@staydesk/domain/common/dates";
import type { Job } from "../job";
import type { Platform } from "../platform";
import { sendDueMail } from "./outbox";

const SIGN_IN_MEMORY = 30 * DAY;

/** Each user's latest sign-in stays, as the record of when they were last active. */
async function pruneSignIns({ db, clock }: Platform) {
  const old = db
    .selectFrom("signIns")
    .select("id")
    .where("lastActiveAt", "<", plusTime(clock(), -SIGN_IN_MEMORY));
  await db.deleteFrom("refreshTokens").where("signInId", "in", old).execute();
  const superseded = old.where(({ exists, selectFrom }) =>
    exists(
      selectFrom("signIns as later")
        .select("later.id")
        .whereRef("later.userId", "=", "signIns.userId")
        .whereRef("later.lastActiveAt", ">", "signIns.lastActiveAt")
    )
  );
  await db.deleteFrom("signIns").where("id", "in", superseded).execute();
}

async function pruneExpired({ db, clock }: Platform) {
  for (const table of ["oneTimeTokens", "outbox", "attempts"] as const) {
    await db.deleteFrom(table).where("expiresAt", "<=", clock()).execute();
  }
}

export const accountJobs: Job[] = [
  { name: "send mail", everySeconds: 1, run: sendDueMail },
  { name: "prune sign-ins", everySeconds: 3600, run: pruneSignIns },
  { name: "prune links and attempts", everySeconds: 3600, run: pruneExpired },
];
