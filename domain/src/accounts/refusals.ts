import type { RefusalTable } from "../common/refusals";

export const accountRefusals = {
  invalid_credentials: { status: 401, message: "Wrong e-mail or password" },
} as const satisfies RefusalTable;
