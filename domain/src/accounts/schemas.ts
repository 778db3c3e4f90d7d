import { z } from "zod";

export const roles = ["agent", "admin"] as const;
export type Role = (typeof roles)[number];

export const userStatuses = ["invited", "active", "deactivated"] as const;
export type UserStatus = (typeof userStatuses)[number];

const companyStatuses = ["active", "suspended"] as const;
export type CompanyStatus = (typeof companyStatuses)[number];

export const userSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  email: z.string(),
  fullName: z.string(),
  phone: z.string().nullable(),
  role: z.enum(roles),
  status: z.enum(userStatuses),
  version: z.number(),
  createdAt: z.string(),
});

export const companySchema = z.object({
  id: z.string(),
  legalName: z.string(),
  taxId: z.string(),
  country: z.string(),
  billingAddress: z.string(),
  defaultCurrency: z.string(),
  defaultMarkup: z.string().describe("A percentage"),
  status: z.enum(companyStatuses),
  version: z.number(),
  createdAt: z.string(),
});

export const meSchema = z.object({
  user: userSchema,
  company: companySchema,
  sampleData: z.boolean().describe("True on a demo server, whose records are invented"),
  twoStepDue: z
    .boolean()
    .optional()
    .describe("True while the user can do nothing but set up two-step sign-in"),
});

export type User = z.output<typeof userSchema>;
export type Company = z.output<typeof companySchema>;
export type Me = z.output<typeof meSchema>;

/** Whoever is acting, as far as a rule needs to know. */
export type Actor = Pick<User, "id" | "role">;
