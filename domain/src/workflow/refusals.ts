import type { RefusalTable } from "../common/refusals";

export const workflowRefusals = {} as const satisfies RefusalTable;
