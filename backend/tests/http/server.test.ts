import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { MINUTE } from "@staydesk/domain/common/dates";
import { describe, expect, onTestFinished, test } from "vitest";
import { startAgency } from "../support/bookings";
import { startServer } from "../support/server";

const JSON_TYPE = { "content-type": "application/json" };
const SCRIPT = "static/index-0123456789abcdef0123456789abcdef.js";

function exportedApp() {
  const root = mkdtempSync(join(tmpdir(), "staydesk-web-"));
  onTestFinished(() => rmSync(root, { recursive: true }));
  mkdirSync(join(root, "static"));
  writeFileSync(join(root, "index.html"), "<title>Staydesk</title>");
  writeFileSync(join(root, SCRIPT), "start()");
  writeFileSync(join(root, `${SCRIPT}.gz`), gzipSync("start()"));
  return root;
}

describe("the API", () => {
  test("reports its health and describes its routes without a token", async () => {
    const { nobody } = await startServer();
    expect((await nobody.get("/health")).body).toEqual({ status: "ok" });

    const { paths } = (await nobody.get("/openapi.json")).body;
    const confirm = paths["/reservations"].post;
    expect(confirm.requestBody.content["application/json"].schema.required).toContain("offerId");
    expect(Object.keys(confirm.responses)).toEqual(["201", "default"]);
  });

  test("honours an access token that it has seen for 10 minutes, and no longer", async () => {
    const { server, agent } = await startAgency();
    const bearer = server.withToken(await agent.token());
    expect((await bearer.get("/me")).status).toBe(200);
    server.advance(10 * MINUTE - 1);
    expect((await bearer.get("/me")).status).toBe(200);
    server.advance(1);
    expect((await bearer.get("/me")).body.code).toBe("token_expired");
  });

  test("checks access before it looks at the input", async () => {
    const { nobody } = await startServer();
    expect((await nobody.post("/reservations", "{", JSON_TYPE)).body.code).toBe(
      "access_restricted"
    );
  });

  test.each([
    ["broken JSON", "{", JSON_TYPE],
    ["no body", undefined, JSON_TYPE],
    ["another media type", "<a/>", { "content-type": "application/xml" }],
    ["a prototype key", '{"__proto__":{"hold":true}}', JSON_TYPE],
  ])("answers 400 to %s", async (_, body, headers) => {
    const { agent } = await startAgency();
    expect(await agent.post("/reservations", body, headers)).toMatchObject({
      status: 400,
      body: { code: "invalid_input", fields: { body: expect.any(String) } },
    });
  });

  test("takes any well-formed id, whatever made it", async () => {
    const { agent } = await startAgency();
    const statusOf = async (id) => (await agent.get(`/reservations/${id}`)).status;
    expect(await statusOf("11111111-2222-3333-4444-555555555555")).toBe(404);
    expect(await statusOf("11111111")).toBe(400);
  });

  test("refuses a body over 64 KiB unread", async () => {
    const { agent } = await startAgency();
    const send = (bytes) => agent.post("/reservations", "{}".padEnd(bytes), JSON_TYPE);
    expect((await send(65_536)).status).toBe(400);
    expect((await send(65_537)).status).toBe(413);
  });

  test("limits each user's calls a minute, across routes", async () => {
    const { agent, colleague } = await startAgency({ env: { RATE_LIMIT_PER_MINUTE: "2" } });
    expect((await agent.get("/me")).status).toBe(200);
    expect((await agent.get("/reservations")).status).toBe(200);

    const refused = await agent.get("/me");
    expect(refused).toMatchObject({ status: 429, body: { code: "too_many_requests" } });
    expect(Number(refused.headers["retry-after"])).toBeGreaterThan(0);
    expect((await colleague.get("/me")).status).toBe(200);
  });
});

describe("the web app", () => {
  test("is served at every screen's URL, but not in place of a route or a file", async () => {
    const { app } = await startServer({ webAppRoot: exportedApp() });
    for (const url of ["/", "/reservations/7/amend?x=1.5"]) {
      const page = await app.inject(url);
      expect(page.body).toBe("<title>Staydesk</title>");
      expect(page.headers["cache-control"]).toBe("no-cache");
    }
    for (const url of ["/api/nothing", "/static/gone.js"]) {
      expect((await app.inject(url)).json().code).toBe("not_found");
    }
  });

  test("has its scripts compressed and cached for good", async () => {
    const { app } = await startServer({ webAppRoot: exportedApp() });
    const { headers } = await app.inject({
      url: `/${SCRIPT}`,
      headers: { "accept-encoding": "gzip" },
    });
    expect(headers["content-encoding"]).toBe("gzip");
    expect(headers["cache-control"]).toContain("immutable");
  });
});
