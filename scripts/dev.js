import { createServer, request as forward } from "node:http";
import { connect } from "node:net";
import { pipeline } from "node:stream";
import { installPackages, installSqlite } from "./lib/packages.js";
import { announce, EXPO_ENV } from "./lib/run.js";
import { runTogether } from "./lib/together.js";

const HOST = "127.0.0.1";
const port = Number(process.env.PORT ?? 8080);
const [metroPort, apiPort] = [port + 1, port + 2];

function proxyRequest(request, response) {
  const { url: path, method, headers } = request;
  const target = { host: HOST, port: path.startsWith("/api/") ? apiPort : metroPort };
  const upstream = forward({ ...target, path, method, headers }, (reply) =>
    pipeline(reply, response.writeHead(reply.statusCode, reply.headers), () => {})
  );
  upstream.on("error", () => {
    if (!response.headersSent) response.writeHead(502, { refresh: "2" });
    response.end("Starting…");
  });
  request.pipe(upstream);
}

/** Metro reloads the page over a WebSocket. */
function proxySocket({ url, headers }, socket, head) {
  const upstream = connect(metroPort, HOST);
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  upstream.write(`GET ${url} HTTP/1.1\r\n${lines.join("")}\r\n`);
  upstream.write(head);
  pipeline(socket, upstream, socket, () => {});
}

await installPackages();
await installSqlite();

// One origin for the page and the API, as in production: the sign-in cookie depends on it.
createServer(proxyRequest).on("upgrade", proxySocket).listen(port, HOST);
announce(`Open http://${HOST}:${port}. Both sides reload when you save.`);

await runTogether([
  {
    command: "npx tsx watch --clear-screen=false backend/src/cli/main.ts demo",
    env: { HOST, PORT: apiPort, PUBLIC_URL: `http://${HOST}:${port}` },
  },
  { command: `npx expo start --localhost --port ${metroPort}`, cwd: "frontend", env: EXPO_ENV },
]);
