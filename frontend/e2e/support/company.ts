import { randomUUID } from "node:crypto";

export const PASSWORD = "a sample password for browser tests";

export const uniqueWord = () =>
  randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => "ghijklmnop"[digit]);

/** Calls the API directly. Each call gives the reply's body, and throws on a refusal. */
function apiOf(server, accessToken) {
  const call = (method) => async (path, body) => {
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: { "content-type": "application/json", authorization: `Bearer ${accessToken}` },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  return { get: call("GET"), post: call("POST"), patch: call("PATCH"), delete: call("DELETE") };
}

const addressFor = (fullName) => `${fullName.split(" ")[0]}.${uniqueWord()}@sample.test`;

async function acceptInvite(server, inviteUrl, fullName) {
  const token = new URLSearchParams(new URL(inviteUrl).hash.slice(1)).get("token");
  const body = { token, fullName, password: PASSWORD };
  const { user, accessToken } = await apiOf(server).post("/auth/invites/accept", body);
  return { ...user, password: PASSWORD, api: apiOf(server, accessToken) };
}

/** What the operator does: a company, and the link that invites its first admin. */
export async function onboardCompany(server, name = "Sample Travel") {
  const email = addressFor("Ada");
  const command = `company create --country FR --currency EUR --json --admin-email ${email}`;
  const printed = await server.staydesk(...command.split(" "), "--name", name);
  return { ...JSON.parse(printed), email };
}

export async function createCompany(server, name = "Sample Travel") {
  const { companyId, inviteUrl } = await onboardCompany(server, name);
  const admin = await acceptInvite(server, inviteUrl, "Ada Admin");
  return {
    id: companyId,
    name,
    admin,
    async addUser(fullName, role = "agent") {
      const invited = await admin.api.post("/users", { email: addressFor(fullName), role });
      return acceptInvite(server, invited.inviteUrl, fullName);
    },
  };
}
