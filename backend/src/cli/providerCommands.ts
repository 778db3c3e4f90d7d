import { requiredLine } from "@staydesk/domain/common/fields";
import type { Command } from "commander";
import { z } from "zod";
import { connectProvider, disconnectProvider } from "#core/accounts/signOn/connection";
import { callbackUrlOf } from "#core/accounts/signOn/provider";
import { isLoopback } from "#infrastructure/openId";
import { print, withPlatform, type Shell } from "./shell";

const connectOptions = z.object({
  issuer: z
    .url({ protocol: /^https?$/, error: "Give the provider's address", abort: true })
    .refine((text) => text.startsWith("https:") || isLoopback(new URL(text)), "Use https"),
  clientId: requiredLine(500, "Give the client id"),
  domain: z.array(z.string().toLowerCase().regex(z.regexes.domain, "Give one such as agency.com")),
});

const CONNECT_HELP = `
The client secret is read from SSO_CLIENT_SECRET, which keeps it out of the process list.
Register PUBLIC_URL/api/auth/sso/callback with the provider as the redirect address.

Example:
  SSO_CLIENT_SECRET=… staydesk company connect ID --issuer https://login.agency.com \\
    --client-id staydesk --domain agency.com`;

export function addProviderCommands(company: Command, shell: Shell) {
  company
    .command("connect <id>")
    .description("let a company's users sign in through its own OpenID Connect provider")
    .requiredOption("--issuer <url>", "the provider's issuer address")
    .requiredOption("--client-id <id>", "the client registered there for Staydesk")
    .requiredOption("--domain <domains...>", "e-mail domains that are sent to this provider")
    .addHelpText("after", CONNECT_HELP)
    .action((id: string, options) => {
      const { domain: domains, ...client } = connectOptions.parse(options);
      const clientSecret = shell.env.SSO_CLIENT_SECRET;
      if (!clientSecret) throw new Error("Set SSO_CLIENT_SECRET to the client's secret");
      return withPlatform(shell, async (platform) => {
        await connectProvider(platform, id, { ...client, clientSecret, domains });
        print(shell, `Connected. The redirect address is ${callbackUrlOf(platform.settings)}`);
      });
    });

  company
    .command("disconnect <id>")
    .description("stop using a company's provider; users without a password will need a reset")
    .action(async (id: string) => {
      await withPlatform(shell, (platform) => disconnectProvider(platform, id));
      print(shell, "Disconnected.");
    });
}
