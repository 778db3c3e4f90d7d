import { BACKGROUND_HEADER } from "@staydesk/domain/accounts/signInEndpoints";
import { SECOND } from "@staydesk/domain/common/dates";
import { IDEMPOTENCY_HEADER, type Endpoint } from "@staydesk/domain/common/endpoint";
import axios, { type AxiosError, type AxiosResponse, type ResponseType } from "axios";
import { CALL_LIMIT, type ApiClient, type CallOptions } from "./apiClient";
import { CallFailure, type ApiError } from "./errors";
import { readError, readReply, urlOf, type Input } from "./wire";

declare module "axios" {
  interface AxiosRequestConfig extends Pick<CallOptions, "renewToken"> {
    sentAt?: number;
  }
}

function jsonIn({ data, config }: AxiosResponse): unknown {
  try {
    return config.responseType === "json" ? data : JSON.parse(new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

/** An axios error carries the token and the body, so it goes no further than this. */
function failureOf({ response, config }: AxiosError): ApiError {
  if (response) return readError(response.status, jsonIn(response));
  // Android reports its timeouts as network errors, so the clock tells the two apart.
  const waited = Date.now() - (config?.sentAt ?? Infinity);
  return new CallFailure(waited > CALL_LIMIT - SECOND ? "timeout" : "unreachable");
}

export function createAxiosClient(baseURL: string): ApiClient {
  const http = axios.create({ baseURL, timeout: CALL_LIMIT, withCredentials: true });

  http.interceptors.request.use((request) => ({ ...request, sentAt: Date.now() }));
  http.interceptors.response.use(undefined, async (error: AxiosError) => {
    const failure = failureOf(error);
    if (failure.code !== "token_expired" || !error.config?.renewToken) throw failure;
    const { renewToken, ...request } = error.config;
    request.headers.setAuthorization(`Bearer ${await renewToken()}`);
    return http.request(request);
  });

  const send = <Data>(
    endpoint: Endpoint,
    input: Input,
    { accessToken, renewToken, idempotencyKey, background }: CallOptions,
    responseType: ResponseType
  ) =>
    http.request<Data>({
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
      renewToken,
    });

  return {
    async call(endpoint, input, options = {}) {
      return readReply(endpoint, (await send(endpoint, input, options, "json")).data);
    },

    async download(endpoint, input, options = {}) {
      const reply = await send<ArrayBuffer>(endpoint, input, options, "arraybuffer");
      const name = /filename="([^"/\\]+)"/.exec(reply.headers["content-disposition"])?.[1];
      if (!name || !endpoint.file) throw new CallFailure("bad_reply");
      return { name, mediaType: endpoint.file, bytes: new Uint8Array(reply.data) };
    },
  };
}
