import type { LinkKind } from "@staydesk/domain/accounts/linkEndpoints";
import type { CompanyStatus, Role, UserStatus } from "@staydesk/domain/accounts/schemas";
import type { Instant } from "@staydesk/domain/common/dates";
import type { BasisPoints } from "@staydesk/domain/common/markup";
import type { CompanyRow } from "./columns";

export interface AccountPlatformTables {
  secrets: { name: string; value: string };
  companies: {
    id: string;
    legalName: string;
    taxId: string;
    country: string;
    billingAddress: string;
    defaultCurrency: string;
    defaultMarkup: BasisPoints;
    status: CompanyStatus;
    twoStepRequiredAt: Instant | null;
    version: number;
    createdAt: Instant;
  };
  identities: {
    id: string;
    /** Null once the address has passed to a newer identity. Nothing can sign in as this one. */
    email: string | null;
    passwordHash: string | null;
    totpSecret: string | null;
    totpPendingSecret: string | null;
    /** The time step of the last code used, so that no code works twice. */
    totpLastStep: number | null;
    providerIssuer: string | null;
    providerSubject: string | null;
    createdAt: Instant;
  };
  recoveryCodes: { identityId: string; hash: string };
  signIns: {
    id: string;
    companyId: string;
    userId: string;
    device: string | null;
    address: string | null;
    startedAt: Instant;
    lastActiveAt: Instant;
    endedAt: Instant | null;
  };
  refreshTokens: { hash: string; signInId: string; replacedAt: Instant | null };
  oneTimeTokens: {
    hash: string;
    purpose: string;
    companyId: string;
    userId: string | null;
    /** JSON. */
    payload: string;
    expiresAt: Instant;
  };
  /** Links waiting to be mailed. Each is made as it is sent, so none is stored readable. */
  outbox: {
    id: string;
    kind: LinkKind;
    companyId: string;
    userId: string;
    tries: number;
    dueAt: Instant;
    expiresAt: Instant;
  };
  attempts: { key: string; failures: number; blockedUntil: Instant; expiresAt: Instant };
  providers: { companyId: string; issuer: string; clientId: string; clientSecret: string };
  providerDomains: { domain: string; companyId: string };
}

export interface AccountCompanyTables {
  users: CompanyRow & {
    id: string;
    identitySubject: string | null;
    email: string;
    fullName: string;
    phone: string | null;
    role: Role;
    status: UserStatus;
    inviteExpiresAt: Instant | null;
    version: number;
    createdAt: Instant;
  };
}

export type CompanyRecord = AccountPlatformTables["companies"];
export type IdentityRow = AccountPlatformTables["identities"];
export type UserRow = AccountCompanyTables["users"];
