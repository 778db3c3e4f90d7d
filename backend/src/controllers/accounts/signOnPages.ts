import formBody from "@fastify/formbody";
import {
  currentPassword,
  email,
  oneTimeToken,
  twoStepCode,
} from "@staydesk/domain/accounts/fields";
import {
  SIGN_ON_PAGE,
  signOnRequestSchema,
  type SignOnRequest,
} from "@staydesk/domain/accounts/signOnEndpoints";
import { Refusal } from "@staydesk/domain/refusal";
import type { FastifyError, FastifyInstance, FastifyReply } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { submitCode, submitPassword, type NextStep } from "#core/accounts/signOn/page";
import { returnFromProvider, visitProvider } from "#core/accounts/signOn/provider";
import type { Platform } from "#core/platform";
import { serveFonts } from "./signOnFonts";
import {
  codePage,
  deadEndPage,
  emailPage,
  passwordPage,
  PAGE_POLICY,
  waitText,
} from "./signOnViews";

// What people type is checked by the handlers, so that a slip gets the form again.
const firstStepForm = signOnRequestSchema.extend({
  email: z.string(),
  password: z.string().optional(),
});
const openingQuery = signOnRequestSchema.extend({
  email: z.string().optional().describe("Fills the form"),
});
const secondStepForm = z.object({ token: oneTimeToken, code: z.string() });

const described = (summary: string) => ({ summary, tags: ["auth"], security: [] });

const show = (reply: FastifyReply, page: string) =>
  reply.header("content-security-policy", PAGE_POLICY).type("text/html; charset=utf-8").send(page);

const follow = (reply: FastifyReply, next: NextStep) =>
  "redirectTo" in next
    ? reply.redirect(next.redirectTo, 303)
    : show(reply, codePage(next.secondStep));

function refuse(reply: FastifyReply, refusal: Refusal, page: (fault: string) => string) {
  const { retryAfter } = refusal.details;
  if (retryAfter) reply.header("retry-after", retryAfter);
  return show(
    reply.code(refusal.status),
    page(retryAfter ? waitText(retryAfter) : refusal.message)
  );
}

/** Goes on to the next step or, after a refusal, shows the same form with the reason. */
async function attempt(
  reply: FastifyReply,
  step: () => Promise<NextStep | undefined>,
  form: (fault?: string) => string
) {
  try {
    const next = await step();
    return next ? follow(reply, next) : show(reply, form());
  } catch (error) {
    if (error instanceof z.ZodError) return show(reply.code(400), form(error.issues[0]?.message));
    if (!(error instanceof Refusal) || error.code === "sign_on_expired") throw error;
    return refuse(reply, error, form);
  }
}

/** The server's own sign-in page: plain forms, with no script. */
export async function signOnPages(instance: FastifyInstance, { platform }: { platform: Platform }) {
  const app = instance.withTypeProvider<ZodTypeProvider>();
  await app.register(formBody);
  serveFonts(app);

  app.setErrorHandler((error: FastifyError, _request, reply) => {
    if (error.validation) return refuse(reply, new Refusal("invalid_input"), deadEndPage);
    if (error instanceof Refusal) return refuse(reply, error, deadEndPage);
    throw error;
  });

  app.get(
    SIGN_ON_PAGE,
    { schema: { ...described("The single sign-on page"), querystring: openingQuery } },
    ({ query: { email: known, ...request } }, reply) => show(reply, emailPage(request, known))
  );

  app.post(
    SIGN_ON_PAGE,
    { schema: { ...described("The page's e-mail and password forms"), body: firstStepForm } },
    ({ body: { email: typed, password, ...request }, ip }, reply) => {
      const form = (fault?: string) =>
        (fault && password === undefined ? emailPage : passwordPage)(request, typed, fault);
      return attempt(reply, () => firstStep(request, typed, password, ip), form);
    }
  );

  function firstStep(
    request: SignOnRequest,
    typed: string,
    password: string | undefined,
    address: string
  ) {
    const who = email.parse(typed);
    if (password === undefined) return visitProvider(platform, request, who);
    const credentials = { email: who, password: currentPassword.parse(password), address };
    return submitPassword(platform, request, credentials);
  }

  app.post(
    `${SIGN_ON_PAGE}/code`,
    { schema: { ...described("The page's two-step form"), body: secondStepForm } },
    ({ body: { token, code }, ip }, reply) =>
      attempt(
        reply,
        () => submitCode(platform, { token, code: twoStepCode.parse(code), address: ip }),
        (fault) => codePage(token, fault)
      )
  );

  app.get(
    `${SIGN_ON_PAGE}/callback`,
    { schema: described("Where a company's provider sends its users back to") },
    async ({ url, ip }, reply) => {
      const { searchParams } = new URL(url, platform.settings.publicUrl);
      return follow(reply, await returnFromProvider(platform, searchParams, ip));
    }
  );
}
