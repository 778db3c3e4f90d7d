import { MINUTE } from "@staydesk/domain/common/dates";
import { expect, test } from "vitest";
import { leadGuests, reserve, STAY, startAgency } from "../support/bookings";
import { commentOn, logRequest } from "../support/requests";
import { startMailServer } from "./mailServer";
import { startProvider } from "./provider";
import { signOnPage } from "./signOnPage";
import {
  accept,
  enrol,
  invite,
  logIn,
  NEW_PASSWORD,
  PASSWORD,
  refresh,
  reset,
  sessionOf,
  tokenOf,
} from "./support";

const MARKER = "zebulon";
const EMAIL = `${MARKER}@x.test`;
const NETWORK_ADDRESS = "203.0.113.77";

test("no name, address or secret reaches the log, and no secret or guest the trail", async () => {
  const mailbox = await startMailServer();
  const provider = await startProvider();
  const env = { LOG_LEVEL: "info", SMTP_URL: mailbox.url, TRUST_PROXY: "127.0.0.1" };
  const { server, company, admin, offer } = await startAgency({ env });
  const page = signOnPage(server);

  mailbox.refusing = true;
  await invite(admin, EMAIL);
  await server.runJobs();
  mailbox.refusing = false;
  server.advance(MINUTE);
  await server.runJobs();
  const user = sessionOf(
    server,
    await accept(server, mailbox.messages[0].link, { fullName: MARKER })
  );
  const renewed = (await refresh(server, user.refreshToken)).body;
  await logIn(server, EMAIL, { password: `wrong ${MARKER}` });
  const twoStep = await enrol(server, user);
  await logIn(server, EMAIL, { code: twoStep.recoveryCodes[0] });

  await provider.connect(server, company.id);
  const asked = await page.through(provider, { sub: MARKER, email: EMAIL });
  const signedOn = await page.submitCode(asked, twoStep.nextCode());
  await page.exchange(signedOn);
  provider.goDown();
  await page.submit({ email: EMAIL });

  const guest = `Guest ${MARKER}`;
  await user.get("/hotels/search", { destination: MARKER, ...STAY });
  await reserve(user, offer, {
    guests: leadGuests(1, guest),
    notes: guest,
    clientReference: guest,
  });
  await commentOn(user, await logRequest(user, { clientName: guest, subject: guest }), guest);
  await user.get("/reservations", { q: MARKER }, { "x-forwarded-for": NETWORK_ADDRESS });
  await user.get(`/${MARKER}/${MARKER}`, { q: MARKER });
  await user.get(`/users/%${MARKER}`);
  await user.patch("/me", `{"fullName": ${MARKER}`, { "content-type": "application/json" });
  await server.nobody.post("/auth/password/forgot", { email: EMAIL });
  await server.runJobs();
  await reset(server, mailbox.messages[1].link);
  const trail = JSON.stringify((await admin.get("/activity")).body);

  await server.db.schema.dropTable("attempts").execute();
  expect((await logIn(server, EMAIL)).status).toBe(500);

  const log = server.logLines.join("");
  for (const event of ["/api/auth/login", "mail failed", "provider failed", "internal_error"]) {
    expect(log).toContain(event);
  }
  const secrets = [
    PASSWORD,
    NEW_PASSWORD,
    twoStep.secret,
    ...twoStep.recoveryCodes,
    guest,
    user.accessToken,
    user.refreshToken,
    renewed.refreshToken,
    asked.token,
    ...mailbox.messages.map(({ link }) => tokenOf(link)),
    new URL(signedOn.location).searchParams.get("code"),
  ];
  expect([MARKER, NETWORK_ADDRESS, ...secrets].filter((text) => log.includes(text))).toEqual([]);
  expect(secrets.filter((text) => trail.includes(text))).toEqual([]);
});
