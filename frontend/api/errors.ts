import { Refusal, type RefusalCode } from "@staydesk/domain/refusal";

// Like a refusal's, each message is a whole sentence that doubles as its translation key.
const FAILURES = {
  unreachable: "The server cannot be reached. Check your connection and try again",
  timeout: "The server took too long to answer",
  bad_reply: "The server's answer could not be read",
  signed_out: "You were signed out before the answer arrived",
  device_error: "This device could not finish the action",
};

/** No usable answer. It holds nothing of the request, so that it is safe to show or log. */
export class CallFailure extends Error {
  constructor(readonly code: keyof typeof FAILURES) {
    super(FAILURES[code]);
    this.name = "CallFailure";
  }
}

/** Checking `code` tells the two apart. */
export type ApiError = Refusal | CallFailure;

export const toApiError = (error: unknown): ApiError =>
  error instanceof Refusal || error instanceof CallFailure
    ? error
    : new CallFailure("device_error");

export const hasCode = (error: unknown, code: ApiError["code"]) => toApiError(error).code === code;

const TURNED_AWAY_UNREAD: RefusalCode[] = [
  "token_expired",
  "access_restricted",
  "two_step_required",
  "too_many_requests",
];

/** The server weighed this very request and said no. After anything else, it may have been done. */
export const isDefinite = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && !TURNED_AWAY_UNREAD.includes(error.code);

/** What is wrong with each field, if the input was refused. */
export const fieldFaults = (error: ApiError) =>
  (error instanceof Refusal && error.details.fields) || {};
