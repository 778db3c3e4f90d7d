import {
  changeCompany,
  changeSecurity,
  getCompany,
  getSecurity,
} from "@staydesk/domain/accounts/companyEndpoints";
import * as account from "@staydesk/domain/accounts/myAccountEndpoints";
import { getMe } from "@staydesk/domain/accounts/signInEndpoints";
import * as users from "@staydesk/domain/accounts/userEndpoints";
import { Refusal } from "@staydesk/domain/refusal";
import { screen } from "@testing-library/react-native";
import { CallFailure } from "@/api/errors";
import { device } from "../support/device";
import { renderApp, setOnline } from "../support/renderApp";
import { advance } from "../support/settle";
import { createStandIn } from "../support/standIn/standIn";
import { byId, companies, people } from "../support/standIn/world";
import { button, press, type } from "../support/steps";

const asColleague = (user) => ({
  inviteExpiresAt: null,
  lastActiveAt: null,
  twoStep: false,
  mailDelayed: false,
  ...user,
});

async function open(url, user = people.admin) {
  const server = createStandIn();
  const company = byId(server.world.companies, companies.ours.id);
  const team = [people.admin, people.agent, people.colleague].map(asColleague);
  const security = { hasPassword: true, twoStep: false, twoStepRequired: false };
  server.on(getCompany, () => company);
  server.on(getSecurity, () => ({ requireTwoStep: false, provider: null }));
  server.on(users.listUsers, () => ({ items: team, nextCursor: null }));
  server.on(users.getUser, ({ params }) => byId(team, params.id));
  server.on(users.getOpenWork, () => ({ reservations: 2, requests: 1 }));
  server.on(account.getMySecurity, () => ({ ...security, recoveryCodesLeft: 0, devices: [] }));
  await renderApp({ server, user, url });
  return { server, company, team };
}

test("an agent reads the profile and the team, and is offered no admin's action", async () => {
  await open("/company", people.agent);
  expect(await screen.findByText("France")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Edit|Activity/ })).toBeNull();
  await press(/Users/);
  expect(await screen.findByText("Ben Colleague")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Invite" })).toBeNull();
});

test("a profile that a colleague has changed keeps both their edit and this one", async () => {
  const { server, company } = await open("/company/profile");
  server.on(changeCompany, ({ body }) => {
    if (body.version !== company.version) throw new Refusal("version_conflict");
    return Object.assign(company, body);
  });
  await type("Default markup", "12,5");
  Object.assign(company, { taxId: "FR99", defaultMarkup: "22", version: 2 });
  await setOnline(false);
  await setOnline(true);
  await press("Save");
  expect(screen.getByText("Changed by a colleague")).toBeOnTheScreen();
  expect(screen.getByText("22%")).toBeOnTheScreen();
  await press("Save");
  expect(company).toMatchObject({ taxId: "FR99", defaultMarkup: "12.5" });
});

test("My Account follows a name that was changed on another device", async () => {
  const { server } = await open("/company/account");
  await type("Phone", "+33 1 00 00 00 00");
  byId(server.world.users, people.admin.id).fullName = "Ada Renamed";
  await advance(20_000);
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Ada Renamed");
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("+33 1 00 00 00 00");
});

test("an invite that cannot be mailed is shown to be copied, and none is made offline", async () => {
  const { server } = await open("/company/users");
  const inviteUrl = "https://staydesk.test/invite#token=abc";
  server.on(users.inviteUser, ({ body }) => asColleague({ ...people.agent, ...body, inviteUrl }));
  await press("Invite");
  await type("Company e-mail", "cy@sample.test");
  await press("Send invite");
  await press("Copy link");
  expect(device.clipboard).toBe(inviteUrl);

  await press("Invite another");
  expect(screen.getByLabelText("Company e-mail")).toHaveDisplayValue("");
  await press("Cancel");
  await setOnline(false);
  expect(screen.getByRole("button", { name: "Invite" })).toBeDisabled();
});

test("deactivating counts the work, and hands it to the admin unless told otherwise", async () => {
  const { server } = await open(`/company/users/${people.agent.id}`);
  server.on(users.changeUser, () => asColleague(people.agent));
  await press(/Deactivate/);
  expect(await screen.findByText("2 upcoming reservations, 1 open request")).toBeOnTheScreen();
  await press("Deactivate");
  expect(server.callsTo(users.changeUser)).toMatchObject([
    { body: { version: 1, status: "deactivated", handOverTo: people.admin.id } },
  ]);
});

test("nobody is deactivated while their work is unknown", async () => {
  const { server } = await open(`/company/users/${people.agent.id}`);
  server.force(() => Promise.reject(new CallFailure("bad_reply")), { on: users.getOpenWork });
  await press(/Deactivate/);
  expect(button("Deactivate")).toBeDisabled();
});

test("work is handed over without deactivating anybody", async () => {
  const { server } = await open(`/company/users/${people.agent.id}`);
  server.on(users.changeUser, () => asColleague(people.agent));
  await press(/Hand over work/);
  await screen.findByText("2 upcoming reservations, 1 open request");
  await press("Hand over");
  const [{ body }] = server.callsTo(users.changeUser);
  expect(body).toEqual({ version: 1, handOverTo: people.admin.id });
});

describe("requiring two-step sign-in", () => {
  const flip = () => press(/Require/, "switch");

  test("first leads an admin who lacks it to set it up", async () => {
    const { server } = await open("/company");
    await flip();
    await press("Set up mine");
    expect(await screen.findByLabelText("Current password")).toBeOnTheScreen();
    expect(server.callsTo(changeSecurity)).toEqual([]);
  });

  test("says how many colleagues it will interrupt", async () => {
    const { server, team } = await open("/company");
    byId(team, people.admin.id).twoStep = true;
    server.on(changeSecurity, ({ body }) => ({ ...body, provider: null }));
    await flip();
    expect(await screen.findByText(/^2 colleagues do not have it/)).toBeOnTheScreen();
    await press("Require it");
    expect(server.callsTo(changeSecurity)).toMatchObject([{ body: { requireTwoStep: true } }]);
  });
});

test("two-step sign-in is set up from a key, and ends with the recovery codes", async () => {
  const { server } = await open("/company/account/two-step");
  server.on(account.startTwoStep, () => ({ secret: "JBSWY3DP", uri: "otpauth://totp/Staydesk" }));
  server.on(account.confirmTwoStep, () => ({ recoveryCodes: ["abcd-efgh", "ijkm-npqr"] }));
  await type("Current password", "the password");
  await press("Set up");
  expect(screen.getByText("JBSW Y3DP")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open authenticator app" })).toBeOnTheScreen();
  await type("Code", "123456");
  await press("Turn on");
  await press("Copy codes");
  expect(device.clipboard).toBe("abcd-efgh\nijkm-npqr");
  await press("Back");
  expect(screen.getByText("Leave without your recovery codes?")).toBeOnTheScreen();
});

test("a newly required set-up shows its codes however late, and returns to what was typed", async () => {
  const { server } = await open("/requests/new");
  await type("Subject", "Spring fair");
  let twoStepDue = true;
  server.force(async (answer) => ({ ...(await answer()), twoStepDue }), { on: getMe });
  server.on(account.startTwoStep, () => ({ secret: "JBSWY3DP", uri: "otpauth://totp/Staydesk" }));
  server.on(account.confirmTwoStep, () => {
    twoStepDue = false;
    return new Promise((resolve) => setTimeout(resolve, 10_000, { recoveryCodes: ["abcd-efgh"] }));
  });
  await advance(35_000);
  await type("Current password", "the password");
  await press("Set up");
  await type("Code", "123456");
  await press("Turn on");
  await advance(6000);
  await advance(4000);

  await press("I have saved them");
  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Spring fair");
});
