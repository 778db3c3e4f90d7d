import { sha256 } from "#infrastructure/secrets";

export const VERIFIER = "a-verifier-that-only-the-app-knows-0123456789";

export const REQUEST = {
  redirectUri: "staydesk://sso",
  state: "a-state-from-the-app",
  codeChallenge: sha256(VERIFIER),
};

const pageOf = ({ statusCode, headers, body }) => ({
  status: statusCode,
  location: headers.location,
  html: body,
  token: body.match(/name="token" value="(.*?)"/)?.[1],
});

/** The server's sign-in page, as a browser uses it. */
export function signOnPage({ app, nobody }) {
  const post = async (path, fields) =>
    pageOf(
      await app.inject({
        method: "POST",
        url: `/api/auth/sso${path}`,
        headers: { "content-type": "application/x-www-form-urlencoded" },
        payload: String(new URLSearchParams(fields)),
      })
    );
  const open = async (url) => pageOf(await app.inject(url));
  const submit = (fields) => post("", { ...REQUEST, ...fields });

  return {
    open,
    submit,
    submitCode: ({ token }, code) => post("/code", { token, code }),
    exchange: ({ location }, codeVerifier = VERIFIER) =>
      nobody.post("/auth/sso/exchange", {
        code: new URL(location).searchParams.get("code"),
        codeVerifier,
      }),
    async through(provider, claims) {
      const { location } = await submit({ email: "someone@x.test" });
      return open(await provider.visit(location, claims));
    },
  };
}
