import type { Instant } from "@staydesk/domain/common/dates";

export type Clock = () => Instant;

export const systemClock: Clock = () => new Date().toISOString();
