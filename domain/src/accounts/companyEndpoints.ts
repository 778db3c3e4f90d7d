import { z } from "zod";
import { isCountry } from "./countries";
import { endpoint } from "../common/endpoint";
import { currency, line, paragraphs, requiredLine, version } from "../common/fields";
import { markupPercent } from "../common/markup";
import { companySchema } from "./schemas";

export const profileSchema = z.object({
  legalName: requiredLine(200, "Enter the company's legal name"),
  taxId: line(40),
  country: z.string("Choose a country").refine(isCountry, "Choose a country"),
  billingAddress: paragraphs(500),
  defaultCurrency: currency,
  defaultMarkup: markupPercent,
});

export type Profile = z.output<typeof profileSchema>;

export const getCompany = endpoint({
  method: "GET",
  path: "/company",
  summary: "The company's profile",
  reply: companySchema,
});

export const changeCompany = endpoint({
  method: "PATCH",
  path: "/company",
  summary: "Change the company's profile",
  body: profileSchema.partial().extend({ version }),
  reply: companySchema,
});

const securitySchema = z.object({
  requireTwoStep: z.boolean(),
  provider: z
    .object({ issuer: z.string(), domains: z.array(z.string()) })
    .nullable()
    .describe("The company's own single sign-on provider, connected by the operator"),
});

export type Security = z.output<typeof securitySchema>;

export const getSecurity = endpoint({
  method: "GET",
  path: "/company/security",
  summary: "How the company's users sign in",
  reply: securitySchema,
});

export const changeSecurity = endpoint({
  method: "PATCH",
  path: "/company/security",
  summary: "Require two-step sign-in of every user, or stop requiring it",
  body: securitySchema.pick({ requireTwoStep: true }),
  reply: securitySchema,
});
