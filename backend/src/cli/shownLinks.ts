import type { ShownLink } from "#core/accounts/operator";
import { mailLink } from "#core/accounts/outbox";
import type { Platform } from "#core/platform";
import { describeFailure } from "./failures";
import { warn, type Shell } from "./shell";

/** The command prints the link in any case, so a failed mail loses nothing. */
export async function mailIfPossible(platform: Platform, shell: Shell, link: ShownLink) {
  if (!platform.settings.smtpUrl) return;
  try {
    await mailLink(platform, link.kind, link, link.url);
    warn(shell, "The link has been mailed.");
  } catch (error) {
    warn(shell, `The link could not be mailed, so pass it on yourself: ${describeFailure(error)}`);
  }
}
