import type { RefusalTable } from "../common/refusals";

export const requestRefusals = {} as const satisfies RefusalTable;
