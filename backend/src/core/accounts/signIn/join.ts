import type { SignedIn } from "@staydesk/domain/accounts/signInEndpoints";
import { Refusal } from "@staydesk/domain/refusal";
import type { CompanyContext } from "../../context";
import type { Platform } from "../../platform";
import { recordActivity } from "../../records/activity";
import { createIdentity, hashChosenPassword, type Credentials } from "../identities";
import { linkExpired, openLink } from "../links";
import { inLockedCompany } from "../lockCompany";
import { membershipOf } from "../members";
import { spendToken } from "../oneTimeTokens";
import { providerFor } from "../providers";
import { endSignIns } from "../signIns";
import { updateUser } from "../team/users";
import { startSignIn, type Visitor } from "./start";

export async function openInvite(platform: Platform, token: string, address: string) {
  const { companyId, userId } = await openLink(platform, "invite", token, address);
  const { email, role, legalName, status } = await membershipOf(platform.db, { companyId, userId });
  if (status !== "active") throw new Refusal("access_restricted");
  const singleSignOn = (await providerFor(platform.db, email))?.companyId === companyId;
  return { companyId, userId, email, role, companyName: legalName, singleSignOn };
}

interface Joiner {
  userId: string;
  email: string;
  fullName: string;
  address: string;
}

/** Turns an invited user into an active one. The company must be locked. */
export async function join(context: CompanyContext, joiner: Joiner, credentials: Credentials) {
  const { userId, email, fullName, address } = joiner;
  const identitySubject = await createIdentity(context, email, credentials);
  await updateUser(context, userId, {
    identitySubject,
    fullName,
    status: "active",
    inviteExpiresAt: null,
  });
  await endSignIns(context, userId);
  await recordActivity(context, { action: "user.joined", actorId: userId, address });
}

export async function joinWithInvite(
  platform: Platform,
  { token, fullName, password }: { token: string; fullName: string; password: string },
  visitor: Visitor
): Promise<SignedIn> {
  const { address } = visitor;
  const invite = await openInvite(platform, token, address);
  const ownWords = [invite.email, invite.companyName, fullName];
  const passwordHash = await hashChosenPassword("password", password, ownWords);

  return inLockedCompany(platform, invite.companyId, async (context) => {
    if (!(await spendToken(context, "invite", token))) throw linkExpired();
    await join(context, { ...invite, fullName, address }, { passwordHash });
    return startSignIn(platform, context.db, invite, { ...visitor, method: "Invite" });
  });
}
