import { networkInterfaces } from "node:os";
import { buildAll } from "./lib/builds.js";
import { announce, EXPO_ENV } from "./lib/run.js";
import { runTogether } from "./lib/together.js";

const isOutward = ({ family, internal }) => family === "IPv4" && !internal;
const host = process.env.HOST ?? Object.values(networkInterfaces()).flat().find(isOutward)?.address;
if (!host) {
  console.error("This computer is on no network. Join the phone's, or set HOST to its address.");
  process.exit(1);
}
const port = Number(process.env.PORT ?? 8080);
const publicUrl = `http://${host}:${port}`;

await buildAll();
announce(`In Expo Go, open exp://${host}:${port + 1}. In the phone's browser, open ${publicUrl}.`);
console.error("Anyone on this network can reach the demo's sign-in page while it runs.");

await runTogether([
  { command: "node bin/staydesk.js demo", env: { HOST: host, PORT: port, PUBLIC_URL: publicUrl } },
  {
    // Metro's cache would keep an earlier API_URL.
    command: `npx expo start --lan --clear --port ${port + 1}`,
    cwd: "frontend",
    env: { ...EXPO_ENV, API_URL: `${publicUrl}/api`, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  },
]);
