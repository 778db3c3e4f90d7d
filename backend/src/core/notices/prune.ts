import { DAY, plusTime } from "@staydesk/domain/common/dates";
import { acrossCompanies } from "#infrastructure/database/scope";
import type { Platform } from "../platform";

const NOTICE_LIFETIME = 90 * DAY;

export const pruneNotices = ({ db, clock }: Platform) =>
  acrossCompanies(db)
    .deleteFrom("notices")
    .where("at", "<", plusTime(clock(), -NOTICE_LIFETIME))
    .execute();
