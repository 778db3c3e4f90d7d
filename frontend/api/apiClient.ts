import type { Endpoint, InputOf, ReplyOf } from "@staydesk/domain/common/endpoint";

export interface CallOptions {
  accessToken?: string;
  idempotencyKey?: string;
  /** The app made this call by itself, so it does not count as the user's activity. */
  background?: boolean;
  signal?: AbortSignal;
}

export interface DownloadedFile {
  name: string;
  mediaType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The way to the server. Both calls reject with a `Refusal` or a `CallFailure`. */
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
