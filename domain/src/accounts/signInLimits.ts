import { HOUR, MINUTE } from "../common/dates";

export const IDLE_LIMIT = 30 * MINUTE;
export const SIGN_IN_LIMIT = 12 * HOUR;
