import { profileSchema } from "@staydesk/domain/accounts/companyEndpoints";
import { isCountry } from "@staydesk/domain/accounts/countries";
import { email } from "@staydesk/domain/accounts/fields";
import { isCurrency } from "@staydesk/domain/common/money";
import type { Command } from "commander";
import { z } from "zod";
import { listCompanies, onboardCompany, setCompanyStatus } from "#core/accounts/operator";
import { addProviderCommands } from "./providerCommands";
import { print, printTable, withPlatform, type Shell } from "./shell";
import { mailIfPossible } from "./shownLinks";

const EXAMPLES = `
Examples:
  staydesk company create --name "Acme Travel" --country FR --currency EUR --admin-email admin@acme.example
  staydesk company list
  staydesk company suspend <id from the list>`;

const capitals = z.string().trim().toUpperCase();

const createOptions = z.object({
  name: profileSchema.shape.legalName,
  country: capitals.refine(isCountry, "Use a two-letter code, such as FR"),
  currency: capitals.refine(isCurrency, "Use a three-letter code, such as EUR"),
  adminEmail: email,
  json: z.boolean().optional(),
});

async function create(shell: Shell, options: unknown) {
  const { name, country, currency, adminEmail, json } = createOptions.parse(options);
  await withPlatform(shell, async (platform) => {
    const profile = { legalName: name, country, defaultCurrency: currency };
    const link = await onboardCompany(platform, profile, adminEmail);
    const { companyId, url: inviteUrl } = link;
    print(
      shell,
      json
        ? JSON.stringify({ companyId, inviteUrl })
        : `Created ${name} (${companyId}).\nThis invite makes ${adminEmail} its admin. It works once, for 7 days:\n${inviteUrl}`
    );
    await mailIfPossible(platform, shell, link);
  });
}

async function list(shell: Shell, { json }: { json?: boolean }) {
  const companies = await withPlatform(shell, listCompanies);
  if (json) return print(shell, JSON.stringify(companies));
  printTable(shell, [
    ["ID", "STATUS", "COUNTRY", "CURRENCY", "USERS", "NAME"],
    ...companies.map(({ id, status, country, defaultCurrency, activeUsers, legalName }) => [
      id,
      status,
      country,
      defaultCurrency,
      String(activeUsers),
      legalName,
    ]),
  ]);
}

export function addCompanyCommands(program: Command, shell: Shell) {
  const company = program
    .command("company")
    .description("register and manage companies")
    .addHelpText("afterAll", EXAMPLES);

  company
    .command("create")
    .description("register a company and invite its first admin")
    .requiredOption("--name <name>", "its legal name")
    .requiredOption("--country <code>", "its country, such as FR")
    .requiredOption("--currency <code>", "its default currency, such as EUR")
    .requiredOption("--admin-email <address>", "its first admin's e-mail address")
    .option("--json", "print {companyId, inviteUrl}")
    .action((options) => create(shell, options));

  company
    .command("list")
    .description("list the companies, with their ids")
    .option("--json", "print JSON")
    .action((options) => list(shell, options));

  company
    .command("suspend <id>")
    .description("shut out all of a company's users at once; its records stay")
    .action(async (id: string) => {
      await withPlatform(shell, (platform) => setCompanyStatus(platform, id, "suspended"));
      print(shell, `Suspended ${id}.`);
    });

  company
    .command("activate <id>")
    .description("let a suspended company's users in again")
    .action(async (id: string) => {
      await withPlatform(shell, (platform) => setCompanyStatus(platform, id, "active"));
      print(shell, `Activated ${id}.`);
    });

  addProviderCommands(company, shell);
}
