import { createHash } from "node:crypto";
import {
  acceptInvite,
  previewInvite,
  previewReset,
  resetPassword,
} from "@staydesk/domain/accounts/linkEndpoints";
import { signIn } from "@staydesk/domain/accounts/signInEndpoints";
import { exchangeSignOnCode } from "@staydesk/domain/accounts/signOnEndpoints";
import { Refusal } from "@staydesk/domain/refusal";
import { screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { signedInUserId } from "@/stores/session";
import { device } from "../support/device";
import { launchApp, renderApp } from "../support/renderApp";
import { signedIn } from "../support/standIn/accounts";
import { createStandIn } from "../support/standIn/standIn";
import { PASSWORD, people } from "../support/standIn/world";
import { press, type } from "../support/steps";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

async function submitPassword(password = PASSWORD) {
  await type("Company e-mail", people.agent.email);
  await type("Password", password);
  await press("Sign in");
}

const refusing = (code, details) => () => Promise.reject(new Refusal(code, details));
const admitAgent = ({ world }) => signedIn(world, people.agent);

test("a wrong password, and then too many, are explained and keep what was typed", async () => {
  const { server } = await renderApp({ user: null });
  await submitPassword("a guess");
  expect(screen.getByText("Wrong e-mail or password")).toBeOnTheScreen();
  server.on(signIn, refusing("too_many_requests", { retryAfter: 240 }));
  await press("Sign in");
  expect(screen.getByText("Too many attempts. Try again in 4 minutes")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(people.agent.email)).toBeOnTheScreen();
});

test("the second step is asked for, and sent with the password", async () => {
  const { server } = await renderApp({ user: null });
  server.force(refusing("code_required"), { on: signIn, times: 1 });
  await submitPassword();
  await type("Code", "123456");
  await press("Sign in");
  expect(server.callsTo(signIn)[1].body).toMatchObject({ password: PASSWORD, code: "123456" });
  expect(signedInUserId()).toBe(people.agent.id);
});

describe("an invite's link", () => {
  const url = "/invite#token=abc";

  test("names the company, checks the password's length, and signs in", async () => {
    const server = createStandIn();
    const invite = { email: "ana@sample.test", role: "agent", companyName: "Sample Travel" };
    server.on(previewInvite, () => ({ ...invite, singleSignOn: false }));
    server.on(acceptInvite, admitAgent);
    await renderApp({ server, user: null, url });
    expect(await screen.findByText("Join Sample Travel")).toBeOnTheScreen();

    await type("Full name", "Ana Agent");
    await type("Password", "too short");
    await press("Accept invite");
    expect(screen.getByText("Use at least 15 characters")).toBeOnTheScreen();
    await type("Password", PASSWORD);
    await press("Accept invite");
    expect(server.callsTo(acceptInvite)).toMatchObject([{ body: { token: "abc" } }]);
    expect(signedInUserId()).toBe(people.agent.id);
  });

  test("says what to do once it is dead", async () => {
    const server = createStandIn();
    server.on(previewInvite, refusing("link_expired"));
    await renderApp({ server, user: null, url });
    expect(await screen.findByText("This invite no longer works")).toBeOnTheScreen();
  });
});

test("a link into a suspended company does not sign out whoever opens it", async () => {
  const server = createStandIn();
  server.on(previewInvite, refusing("access_restricted"));
  await renderApp({ server, user: people.agent, url: "/invite#token=abc" });
  expect(await screen.findByText(/Access restricted/)).toBeOnTheScreen();
  expect(signedInUserId()).toBe(people.agent.id);
});

describe("a reset link", () => {
  const url = "/reset#token=abc";

  test("sets the password and signs in with it, after the second step", async () => {
    const server = createStandIn();
    server.on(previewReset, () => ({ email: people.agent.email }));
    server.on(resetPassword, () => {});
    server.force(refusing("code_required"), { on: signIn, times: 1 });
    await renderApp({ server, user: null, url });
    await type("New password", PASSWORD);
    await press("Set password and sign in");
    expect(signedInUserId()).toBeUndefined();
    await type("Code", "123456");
    await press("Sign in");
    expect(signedInUserId()).toBe(people.agent.id);
  });

  test.each([
    ["signs in if an unanswered try set this password", PASSWORD, people.agent.id],
    ["stays refused otherwise", "another long password", undefined],
  ])("that turns out to be spent %s", async (_, password, userId) => {
    const server = createStandIn();
    server.on(previewReset, () => ({ email: people.agent.email }));
    server.on(resetPassword, refusing("link_expired"));
    await renderApp({ server, user: null, url });
    await type("New password", password);
    await press("Set password and sign in");
    expect(signedInUserId()).toBe(userId);
    expect(screen.queryAllByText(/^This link has expired/)).toHaveLength(userId ? 0 : 1);
  });

  test("says that it is dead before a password is typed", async () => {
    const server = createStandIn();
    server.on(previewReset, refusing("link_expired"));
    await renderApp({ server, user: null, url });
    expect(await screen.findByRole("button", { name: "Get a new link" })).toBeOnTheScreen();
  });
});

describe("single sign-on", () => {
  /** Presses the button, and has the system's browser end as `browse` says. */
  async function signOn(browse) {
    const app = await renderApp({ user: null });
    app.server.on(exchangeSignOnCode, admitAgent);
    let request;
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
      request = Object.fromEntries(new URLSearchParams(url.split("?")[1]));
      return browse(request);
    });
    await type("Company e-mail", people.agent.email);
    await press("Use single sign-on");
    return { ...app, request };
  }
  const returning = (state) => ({ type: "success", url: `staydesk://sso?code=abc&state=${state}` });

  test("swaps the code once, with the verifier behind the page's challenge", async () => {
    const { server, request } = await signOn(({ state }) => returning(state));
    const [{ body }, ...others] = server.callsTo(exchangeSignOnCode);
    expect(others).toEqual([]);
    expect(request).toMatchObject({
      email: people.agent.email,
      redirectUri: "staydesk://sso",
      codeChallenge: createHash("sha256").update(body.codeVerifier).digest("base64url"),
    });
    expect(signedInUserId()).toBe(people.agent.id);
    expect(device.secureStore.has("signOn")).toBe(false);
  });

  test("refuses a code that comes back with another state", async () => {
    const { server } = await signOn(() => returning("somebody-elses"));
    expect(screen.getByText(/single sign-on has expired/)).toBeOnTheScreen();
    expect(server.callsTo(exchangeSignOnCode)).toEqual([]);
  });

  test("finishes from the link alone, if the app was ended behind the browser", async () => {
    const { server, request, unmount } = await signOn(() => ({ type: "dismiss" }));
    unmount();
    await launchApp(server, `/sso?code=abc&state=${request.state}`);
    expect(signedInUserId()).toBe(people.agent.id);
  });
});
