import { email } from "@staydesk/domain/accounts/fields";
import { inviteUser } from "@staydesk/domain/accounts/userEndpoints";
import type { Command } from "commander";
import {
  clearTwoStepAsOperator,
  inviteAsOperator,
  releaseAddress,
  resetAsOperator,
  type ShownLink,
} from "#core/accounts/operator";
import type { Platform } from "#core/platform";
import { print, withPlatform, type Shell } from "./shell";
import { mailIfPossible } from "./shownLinks";

const EXAMPLES = `
Examples:
  staydesk user invite admin@acme.example --company <id from staydesk company list>
  staydesk user reset-password admin@acme.example`;

const showLink = (shell: Shell, make: (platform: Platform) => Promise<ShownLink>) =>
  withPlatform(shell, async (platform) => {
    const link = await make(platform);
    print(shell, link.url);
    await mailIfPossible(platform, shell, link);
  });

export function addUserCommands(program: Command, shell: Shell) {
  const user = program
    .command("user")
    .description("help users whom no admin can help")
    .addHelpText("afterAll", EXAMPLES);

  user
    .command("invite <email>")
    .description("print a new invite link, as when a first admin's has expired")
    .requiredOption("--company <id>", "the company to join")
    .option("--role <role>", "agent or admin", "admin")
    .action((address: string, { company, role }: { company: string; role: string }) => {
      const invitation = inviteUser.body.parse({ email: email.parse(address), role });
      return showLink(shell, (platform) => inviteAsOperator(platform, company, invitation));
    });

  user
    .command("reset-password <email>")
    .description("print a link that sets a new password; it works once, for an hour")
    .action((address: string) =>
      showLink(shell, (platform) => resetAsOperator(platform, email.parse(address)))
    );

  user
    .command("clear-two-step <email>")
    .description("clear the two-step sign-in of someone who lost their phone, and sign them out")
    .action(async (address: string) => {
      await withPlatform(shell, (it) => clearTwoStepAsOperator(it, email.parse(address)));
      print(shell, `Cleared two-step sign-in for ${address}.`);
    });

  user
    .command("release <email>")
    .description("deactivate an address in its company, so that it can join another")
    .action(async (address: string) => {
      await withPlatform(shell, (platform) => releaseAddress(platform, email.parse(address)));
      print(shell, `Released ${address}.`);
    });
}
