import type { Company, User } from "@staydesk/domain/accounts/schemas";
import { toPercent } from "@staydesk/domain/common/markup";
import type { CompanyRecord, UserRow } from "#infrastructure/database/tables/accounts";

export const companyView = ({ twoStepRequiredAt, ...row }: CompanyRecord): Company => ({
  ...row,
  defaultMarkup: toPercent(row.defaultMarkup),
});

export const userView = ({ identitySubject, inviteExpiresAt, ...user }: UserRow): User => user;
