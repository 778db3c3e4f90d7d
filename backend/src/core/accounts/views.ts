import type { Company } from "@staydesk/domain/accounts/schemas";
import { toPercent } from "@staydesk/domain/common/markup";
import type { Tables } from "#infrastructure/database/database";

export const companyView = (row: Tables["companies"]): Company => ({
  ...row,
  defaultMarkup: toPercent(row.defaultMarkup),
});
