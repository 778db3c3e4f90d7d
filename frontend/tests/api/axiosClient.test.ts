import { getMe } from "@staydesk/domain/accounts/signInEndpoints";
import { SECOND } from "@staydesk/domain/common/dates";
import { getVoucher } from "@staydesk/domain/workflow/endpoints";
import axios, { AxiosError } from "axios";
import { createAxiosClient } from "@/api/axiosClient";

/** A client whose calls `answer` takes in place of the network. */
function clientWith(answer) {
  axios.defaults.adapter = async (config) => {
    const response = await answer(config);
    if (response?.status === 200) return response;
    throw new AxiosError("Failed", undefined, config, {}, response && { ...response, config });
  };
  return createAxiosClient("/api");
}

test.each([
  [15, "timeout"],
  [10, "unreachable"],
])("a network error after %d seconds is %s, and holds nothing of the call", async (wait, code) => {
  let limit;
  const client = clientWith(({ timeout }) => {
    limit = timeout;
    jest.advanceTimersByTime(wait * SECOND);
  });
  const error = await client.call(getMe, {}, { accessToken: "secret" }).catch((thrown) => thrown);

  expect([error.code, limit]).toEqual([code, 15 * SECOND]);
  expect(JSON.stringify(error)).not.toContain("secret");
});

test("a download is made again with a renewed token", async () => {
  const bytesOf = (text) => new TextEncoder().encode(text).buffer;
  const headers = { "content-disposition": 'attachment; filename="voucher.pdf"' };
  const client = clientWith((request) =>
    request.headers.getAuthorization() === "Bearer fresh"
      ? { status: 200, headers, data: bytesOf("%PDF") }
      : { status: 401, data: bytesOf('{"code":"token_expired","message":""}') }
  );
  const options = { accessToken: "stale", renewToken: async () => "fresh" };
  const { name, bytes } = await client.download(getVoucher, { params: { id: "1" } }, options);

  expect([name, new TextDecoder().decode(bytes)]).toEqual(["voucher.pdf", "%PDF"]);
});
