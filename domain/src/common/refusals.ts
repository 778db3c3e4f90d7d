export type RefusalTable = Record<string, { status: number; message: string }>;

export const commonRefusals = {
  invalid_input: { status: 400, message: "Some of the input is not valid" },
  token_expired: { status: 401, message: "Your sign-in has ended" },
  access_restricted: { status: 403, message: "Access restricted to authorized company users" },
  not_found: { status: 404, message: "This record does not exist, or you may not see it" },
  version_conflict: { status: 409, message: "Changed by a colleague" },
  invalid_state: { status: 409, message: "This is not possible in the record's current status" },
  too_large: { status: 413, message: "The request is too large" },
  admin_required: { status: 422, message: "Only an admin can do this" },
  idempotency_mismatch: { status: 422, message: "This key was already used for another request" },
  too_many_requests: { status: 429, message: "Too many attempts. Wait a moment and try again" },
  internal_error: { status: 500, message: "Something went wrong on the server" },
  service_unavailable: { status: 503, message: "The server is busy. Try again in a moment" },
} as const satisfies RefusalTable;
