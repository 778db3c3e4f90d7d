import { DAY, HOUR, MINUTE, SECOND } from "../common/dates";

export const IDLE_LIMIT = 30 * MINUTE;
export const SIGN_IN_LIMIT = 12 * HOUR;

/** How long the refresh token that was just replaced still works, since replies get lost. */
export const REFRESH_GRACE = 30 * SECOND;

export const INVITE_LIFETIME = 7 * DAY;
export const RESET_LIFETIME = HOUR;
export const SIGN_ON_CODE_LIFETIME = 60 * SECOND;
