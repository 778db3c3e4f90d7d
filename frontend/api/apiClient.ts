import { SECOND } from "@staydesk/domain/common/dates";
import type { Endpoint, InputOf, ReplyOf } from "@staydesk/domain/common/endpoint";

export const CALL_LIMIT = 15 * SECOND;

export interface CallOptions {
  accessToken?: string;
  /** Asked once for another token if that one has expired. The call is then made again. */
  renewToken?: () => Promise<string>;
  idempotencyKey?: string;
  /** The app made this call by itself, so it does not count as the user's activity. */
  background?: boolean;
}

export interface DownloadedFile {
  name: string;
  mediaType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The way to the server. Both calls reject with a `Refusal` or a `CallFailure`, within the limit. */
export interface ApiClient {
  call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: CallOptions
  ): Promise<ReplyOf<E>>;

  download<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: CallOptions
  ): Promise<DownloadedFile>;
}
