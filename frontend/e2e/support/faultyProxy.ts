import { once } from "node:events";
import { createServer, request } from "node:http";
import { buffer } from "node:stream/consumers";

/**
 * A bad connection in front of the test's own server. Each fault applies to the next call whose
 * `METHOD /path` matches.
 */
export async function startFaultyProxy(server) {
  const faults = [];
  const passed = [];
  let connected = true;

  async function forward({ method, url, headers }, body) {
    const [reply] = await once(
      request(server.url + url, { method, headers }).end(body),
      "response"
    );
    passed.push(`${method} ${url}`);
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
  }

  async function relay(incoming, outgoing) {
    if (!connected && incoming.url.startsWith("/api/")) return outgoing.destroy();
    const index = faults.findIndex(({ call }) => call.test(`${incoming.method} ${incoming.url}`));
    const [fault] = index < 0 ? [] : faults.splice(index, 1);
    const body = await buffer(incoming);
    await fault?.hold();
    const reply = await forward(incoming, body);
    if (fault?.dropsReply) {
      connected = false;
      return outgoing.destroy();
    }
    // Chromium would resend by itself over a connection that it had used before.
    outgoing.writeHead(reply.status, { ...reply.headers, connection: "close" }).end(reply.body);
  }

  const proxy = createServer((incoming, outgoing) =>
    relay(incoming, outgoing).catch(() => outgoing.destroy())
  ).listen(0, "127.0.0.1");
  await once(proxy, "listening");

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** How many matching calls the server has answered. */
    count: (call) => passed.filter((line) => call.test(line)).length,
    disconnect: () => (connected = false),
    reconnect: () => (connected = true),

    /** The server does the work, and the line goes dead before its reply. */
    dropReply: (call) => void faults.push({ call, hold() {}, dropsReply: true }),

    /** Holds a call on its way to the server, until `release`. */
    delay(call) {
      const delayed = {};
      const released = new Promise((resolve) => (delayed.release = resolve));
      delayed.arrival = new Promise((resolve) =>
        faults.push({ call, hold: () => (resolve(), released) })
      );
      return delayed;
    },

    stop() {
      proxy.closeAllConnections();
      proxy.close();
    },
  };
}
