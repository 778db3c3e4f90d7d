import { once } from "node:events";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

const unquoted = (message) => message.replaceAll("=\r\n", "").replaceAll("=3D", "=");

/** A real SMTP server on loopback. While `refusing` is set, it turns every recipient away. */
export async function startMailServer() {
  const mailbox = { messages: [], refusing: false, url: "" };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(mailbox.refusing ? new Error(`No room for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const body = unquoted(await text(stream));
      const to = envelope.rcptTo.map(({ address }) => address);
      mailbox.messages.push({ to, body, link: body.match(/http\S+#token=\S+/)?.[0] });
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => promisify(server.close).call(server));
  mailbox.url = `smtp://127.0.0.1:${server.server.address().port}`;
  return mailbox;
}
