import { expect, expectAccessible, signIn, test } from "./support/test";

const signInForm = (page) => page.getByLabel("Company e-mail");
const companyName = (page) => page.getByText("Sample Travel").first();

async function signInByForm(page, { email, password }) {
  await signInForm(page).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

test("tabs share a sign-in whose tokens no script can read @once", async ({ context, agent }) => {
  const tabs = await Promise.all([context.newPage(), context.newPage(), context.newPage()]);
  const [first] = tabs;
  await first.goto("/");
  await signInByForm(first, agent);
  await expect(companyName(first)).toBeVisible();

  await Promise.all(tabs.map((tab) => tab.goto("/company/account")));
  await Promise.all(tabs.map((tab) => expect(companyName(tab)).toBeVisible()));
  const readable = await first.evaluate(() => [
    document.cookie,
    ...Object.keys(localStorage),
    ...Object.keys(sessionStorage),
  ]);
  expect(readable).toEqual(["", "staydesk.presence"]);

  await first.getByRole("button", { name: "Sign out", exact: true }).click();
  await Promise.all(tabs.map((tab) => expect(signInForm(tab)).toBeVisible()));
});

test("an idle user is warned, signed out, and then back where they were @once", async ({
  page,
  agent,
}) => {
  // The clock stands still between the steps, so that a slow machine cannot outlast the warning.
  const start = Date.now();
  const goToMinute = (minute) => page.clock.setFixedTime(start + minute * 60_000);
  await goToMinute(0);
  await signIn(page, agent, "/requests");
  await expect(companyName(page)).toBeVisible();

  await goToMinute(29);
  await expect(page.getByText("Still there?")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Stay signed in" }).click();
  await expect(page.getByText("Still there?")).toBeHidden();

  await goToMinute(59);
  await signInByForm(page, agent);
  await expect(page).toHaveURL("/requests");
});

test("a reload that cannot reach the server signs nobody out @once", async ({ page, agent }) => {
  await page.route("**/api/auth/refresh", (route) => route.abort());
  await signIn(page, agent);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await page.unrouteAll();
  await expect(companyName(page)).toBeVisible();
});
