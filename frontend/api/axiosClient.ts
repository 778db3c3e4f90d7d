import { BACKGROUND_HEADER } from "@staydesk/domain/accounts/signInEndpoints";
import { IDEMPOTENCY_HEADER, type Endpoint } from "@staydesk/domain/common/endpoint";
import axios, { type ResponseType } from "axios";
import type { ApiClient, CallOptions } from "./apiClient";
import { CallFailure } from "./errors";
import { readError, readReply, urlOf, type Input } from "./wire";

function jsonIn(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

export function createAxiosClient(baseURL: string): ApiClient {
  const http = axios.create({ baseURL, withCredentials: true, validateStatus: null });

  function send<Data>(
    endpoint: Endpoint,
    input: Input,
    { accessToken, idempotencyKey, background, signal }: CallOptions,
    responseType: ResponseType
  ) {
    const request = http.request<Data>({
      method: endpoint.method,
      url: urlOf(endpoint, input),
      // Android and axios both invent a form content type for a POST that has no body.
      data: endpoint.method === "POST" ? (input.body ?? {}) : input.body,
      headers: {
        authorization: accessToken && `Bearer ${accessToken}`,
        [IDEMPOTENCY_HEADER]: idempotencyKey,
        [BACKGROUND_HEADER]: background ? "1" : undefined,
      },
      responseType,
      signal,
    });
    // An axios error carries the token and the body, so it goes no further.
    return request.catch(() => Promise.reject(new CallFailure("unreachable")));
  }

  return {
    async call(endpoint, input, options = {}) {
      const { status, data } = await send(endpoint, input, options, "json");
      if (status >= 300) throw readError(status, data);
      return readReply(endpoint, data);
    },

    async download(endpoint, input, options = {}) {
      const reply = await send<ArrayBuffer>(endpoint, input, options, "arraybuffer");
      if (reply.status >= 300) throw readError(reply.status, jsonIn(reply.data));
      const name = /filename="([^"/\\]+)"/.exec(reply.headers["content-disposition"])?.[1];
      if (!name || !endpoint.file) throw new CallFailure("bad_reply");
      return { name, mediaType: endpoint.file, bytes: new Uint8Array(reply.data) };
    },
  };
}
