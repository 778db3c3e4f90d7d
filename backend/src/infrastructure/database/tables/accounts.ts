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
    version: number;
    createdAt: Instant;
  };
  identities: { id: string; email: string; passwordHash: string | null; createdAt: Instant };
  signIns: {
    id: string;
    companyId: string;
    userId: string;
    refreshHash: string;
    startedAt: Instant;
    lastActiveAt: Instant;
    endedAt: Instant | null;
  };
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
    version: number;
    createdAt: Instant;
  };
}
