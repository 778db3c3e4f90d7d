import { createHash } from "node:crypto";
import {
  SIGN_ON_PAGE,
  signOnReturns,
  type SignOnRequest,
} from "@staydesk/domain/accounts/signOnEndpoints";
import { STYLES } from "./signOnStyles";

const ACTION = `/api${SIGN_ON_PAGE}`;

const stylesHash = createHash("sha256").update(STYLES).digest("base64");

/** No `form-action`: browsers would apply it to every redirect on the way to a provider. */
export const PAGE_POLICY = `default-src 'none'; style-src 'sha256-${stylesHash}'; img-src 'self'; font-src 'self'; base-uri 'none'; frame-ancestors 'none'`;

const escaped = (text: string) => text.replace(/["&'<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const LOGO = `<svg aria-hidden="true" width="32" height="32" viewBox="0 0 64 64"><rect width="64" height="64" rx="15" fill="#0a7ea4"/><path fill="#fff" d="M28 15h8a2 2 0 0 1 0 4h-2v3.1A17 17 0 0 1 49 39v1H15v-1a17 17 0 0 1 15-16.9V19h-2a2 2 0 0 1 0-4zM14.5 43h35a2.5 2.5 0 0 1 0 5h-35a2.5 2.5 0 0 1 0-5z"/></svg>`;

const page = (title: string, lead: string, content: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Staydesk</title>
<style>${STYLES}</style>
<main>
<p class="brand">${LOGO}Staydesk</p>
<header><h1>${title}</h1><p>${lead}</p></header>
${content}
</main>
</html>`;

const alert = (fault?: string) => (fault ? `<p role="alert">${escaped(fault)}</p>` : "");

const hidden = (values: Record<string, string>) =>
  Object.entries(values)
    .map(([name, value]) => `<input type="hidden" name="${name}" value="${escaped(value)}">`)
    .join("");

const BACK = `<a href="/sign-in">Back to sign in</a>`;

export function waitText(seconds: number) {
  const minutes = Math.ceil(seconds / 60);
  return `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : "a minute"}`;
}

export const emailPage = (request: SignOnRequest, email = "", fault?: string) =>
  page(
    "Single sign-on",
    "Your address leads to your company's own sign-in, if it has one.",
    `<form method="post" action="${ACTION}">${alert(fault)}${hidden(request)}
<label>Company e-mail<input name="email" type="email" value="${escaped(email)}" autocomplete="username" autocapitalize="none" required autofocus></label>
<button>Continue</button>
</form>
${request.redirectUri === signOnReturns.web ? BACK : ""}`
  );

export const passwordPage = (request: SignOnRequest, email: string, fault?: string) =>
  page(
    "Single sign-on",
    "Enter your Staydesk password.",
    `<form method="post" action="${ACTION}">${alert(fault)}${hidden(request)}
<label>Company e-mail<input name="email" type="email" value="${escaped(email)}" autocomplete="username" readonly></label>
<label>Password<input name="password" type="password" autocomplete="current-password" required autofocus></label>
<button>Sign in</button>
</form>
<a href="${escaped(`${ACTION}?${new URLSearchParams(request)}`)}">Use another e-mail</a>`
  );

export const codePage = (token: string, fault?: string) =>
  page(
    "Two-step sign-in",
    "Enter the code from your authenticator app, or a recovery code.",
    `<form method="post" action="${ACTION}/code">${alert(fault)}${hidden({ token })}
<label>Code<input name="code" autocomplete="one-time-code" autocapitalize="none" spellcheck="false" required autofocus></label>
<button>Sign in</button>
</form>`
  );

export const deadEndPage = (fault: string) =>
  page(
    "You are not signed in",
    "On a phone, close this page to return to the app.",
    `${alert(fault)}${BACK}`
  );
