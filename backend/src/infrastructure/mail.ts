import { SECOND } from "@staydesk/domain/common/dates";
import type { Settings } from "./settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const PATIENCE = 15 * SECOND;

export async function sendMail({ smtpUrl, mailFrom, publicUrl }: Settings, mail: Mail) {
  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  const from = mailFrom ?? `Staydesk <no-reply@${new URL(publicUrl).hostname}>`;
  await transport.sendMail({ from, ...mail });
}
