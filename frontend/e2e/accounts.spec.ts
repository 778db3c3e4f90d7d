import { join } from "node:path";
import { hashSync } from "@node-rs/argon2";
import Sqlite from "better-sqlite3";
import { TOTP } from "otpauth";
import { onboardCompany, PASSWORD, uniqueWord } from "./support/company";
import { book } from "./support/supply";
import { expect, expectAccessible, signIn, test } from "./support/test";

const RESTRICTED = "Access restricted to authorized company users";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const press = (scope, name) => scope.getByRole("button", { name }).click();
const confirm = (page, name) => press(page.getByRole("dialog"), name);
const heading = (page, name) => page.getByRole("heading", { name, level: 1 });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function fillSignIn(page, email) {
  await field(page, "Company e-mail").fill(email);
  await field(page, "Password").fill(PASSWORD);
  await field(page, "Password").press("Enter");
}

async function acceptInvite(page, url, fullName) {
  await page.goto(url);
  await field(page, "Full name").fill(fullName);
  await field(page, "Password").fill(PASSWORD);
  await expectAccessible(page);
  await press(page, "Accept invite");
  await expect(page).toHaveURL("/search");
}

/** Nothing in the product makes one, so it goes straight into the server's database. */
function addAccountWithNoCompany(server) {
  const email = `noah.${uniqueWord()}@sample.test`;
  const database = new Sqlite(join(server.folder, "staydesk.db"));
  database
    .prepare("insert into identities (id, email, password_hash, created_at) values (?, ?, ?, ?)")
    .run(email, email, hashSync(PASSWORD), new Date().toISOString());
  database.close();
  return email;
}

test("a company is onboarded, invites a colleague, promotes and deactivates them", async ({
  server,
  page,
  otherPage,
}) => {
  await acceptInvite(page, (await onboardCompany(server)).inviteUrl, "Ada Admin");
  await page.goto("/company/users");
  await press(page, "Invite");
  const email = `ben.${uniqueWord()}@sample.test`;
  await field(page, "Company e-mail").fill(email);
  await confirm(page, "Send invite");
  const link = await page.getByText("/invite#token=").innerText();
  await expectAccessible(page);
  await confirm(page, "Done");
  await acceptInvite(otherPage, link, "Ben Berg");

  await page.reload();
  await shown(page, "Ben Berg").click();
  await press(page, "Change role");
  await confirm(page, "Make admin");
  await expect(page.getByRole("button", { name: "Make them an agent" })).toBeVisible();
  await otherPage.goto("/company/activity");
  await expect(shown(otherPage, "Changed a role")).toBeVisible();
  await expectAccessible(otherPage);

  await press(page, "Deactivate");
  await expect(page.getByText("no upcoming reservations")).toBeVisible();
  await confirm(page, "Deactivate");
  await expect(page.getByRole("button", { name: "Reactivate" })).toBeVisible();
  await otherPage.reload();
  await expect(otherPage.getByText(RESTRICTED)).toBeVisible();
});

test("an account with no company is told that access is restricted, and sees nothing", async ({
  server,
  page,
}) => {
  const email = addAccountWithNoCompany(server);
  await page.goto("/reservations");
  await fillSignIn(page, email);
  await expect(page.getByText(RESTRICTED)).toBeVisible();
  await expect(page).toHaveURL("/sign-in");
  await expect(page.getByText("Reservations", { exact: true })).toHaveCount(0);
  await expectAccessible(page);
});

test("the only admin cannot become an agent, and is told why", async ({ company, page }) => {
  await signIn(page, company.admin, `/company/users/${company.admin.id}`);
  await press(page, "Change role");
  await confirm(page, "Make agent");
  await expect(page.getByText("needs at least one active admin")).toBeVisible();
  await expectAccessible(page);
  expect((await company.admin.api.get("/me")).user.role).toBe("admin");
});

test("a private reservation is listed for the admin, and for a colleague only once handed over @once", async ({
  company,
  agent,
  hotel,
  page,
  otherPage,
}) => {
  await book(hotel, agent, { visibility: "own" });
  await signIn(otherPage, await company.addUser("Ben Berg"), "/reservations");
  await expect(otherPage.getByText("No reservations yet")).toBeVisible();
  await signIn(page, company.admin, "/reservations");
  await expect(shown(page, "Greta Guest")).toBeVisible();

  await page.goto(`/company/users/${agent.id}`);
  await press(page, "Deactivate");
  await expect(page.getByText("1 upcoming reservation")).toBeVisible();
  await press(page, "Hand over to");
  await shown(page, "Ben Berg").click();
  await confirm(page, "Deactivate");
  await expect(page.getByRole("button", { name: "Reactivate" })).toBeVisible();
  await otherPage.reload();
  await expect(shown(otherPage, "Greta Guest")).toBeVisible();
});

test("two-step sign-in, once required, is set up first and then asked for on the sign-on page @once", async ({
  company,
  agent,
  page,
}) => {
  const { api } = company.admin;
  const { secret } = await api.post("/me/two-step/start", { currentPassword: PASSWORD });
  await api.post("/me/two-step/confirm", { code: new TOTP({ secret }).generate() });
  await api.patch("/company/security", { requireTwoStep: true });

  await signIn(page, agent, "/company/account");
  await field(page, "Current password").fill(PASSWORD);
  await press(page, "Set up");
  const key = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).innerText();
  await expectAccessible(page);
  await field(page, "Code").fill(new TOTP({ secret: key.replaceAll(" ", "") }).generate());
  await press(page, "Turn on");
  const [recoveryCode] = (await page.getByText(/(\w{4}-){5}\w{4}/).innerText()).split("\n");
  await press(page, "I have saved them");
  await expect(heading(page, "My Account")).toBeVisible();
  await press(page.getByRole("main"), "Sign out");
  await expect(heading(page, "Sign in")).toBeVisible();

  await page.goto("/company/users");
  await field(page, "Company e-mail").fill(agent.email);
  await press(page, "Use single sign-on");
  await press(page, "Continue");
  await field(page, "Password").fill(PASSWORD);
  await expectAccessible(page);
  await press(page, "Sign in");
  await field(page, "Code").fill(recoveryCode);
  await press(page, "Sign in");
  await expect(heading(page, "Users")).toBeVisible();
});

test("a reset link from an admin sets a new password and signs in @once", async ({
  company,
  agent,
  page,
}) => {
  const { resetUrl } = await company.admin.api.post(`/users/${agent.id}/password-reset`, {});
  await page.goto(resetUrl);
  await expect(field(page, "Company e-mail")).toHaveValue(agent.email);
  await field(page, "New password").fill("passwordpassword");
  await press(page, "Set password");
  await expect(page.getByText("too easy to guess")).toBeVisible();
  await field(page, "New password").fill("harbour violet cinder oak");
  await press(page, "Set password");
  await expect(page).toHaveURL("/search");
});

test("an invited colleague joins through the company's own provider @once", async ({
  server,
  company,
  page,
}) => {
  const { startOpenIdProvider } = await import("../../backend/tests/accounts/openIdProvider");
  const provider = await startOpenIdProvider(server.url);
  try {
    const domain = `${uniqueWord()}.test`;
    const email = `cy@${domain}`;
    await server.staydesk(...provider.connectCommand(company.id, domain));
    provider.vouchFor({ sub: "17", email, name: "Cy Colleague" });

    const { inviteUrl } = await company.admin.api.post("/users", { email, role: "agent" });
    await page.goto(inviteUrl);
    await press(page, "Use single sign-on");
    await press(page, "Continue");
    await expect(page).toHaveURL("/search");
    await page.goto("/company/account");
    await expect(field(page, "Full name")).toHaveValue("Cy Colleague");
    await expect(page.getByText("have no password here")).toBeVisible();
  } finally {
    provider.stop();
  }
});
