import type { RefusalTable } from "../common/refusals";

export const requestRefusals = {
  request_closed: { status: 409, message: "This request is closed. An admin can reopen it" },
} as const satisfies RefusalTable;
