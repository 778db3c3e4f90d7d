import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { SIGN_ON_PAGE } from "@staydesk/domain/accounts/signOnEndpoints";
import type { FastifyInstance } from "fastify";

const FILES = {
  400: "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  700: "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
};

const pathOf = (weight: string) => `${SIGN_ON_PAGE}/inter-${weight}.ttf`;

export const FONT_FACES = Object.keys(FILES)
  .map(
    (weight) =>
      `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(/api${pathOf(weight)}); }`
  )
  .join("\n");

export function serveFonts(app: FastifyInstance) {
  for (const [weight, file] of Object.entries(FILES)) {
    app.get(pathOf(weight), { schema: { hide: true } }, async (_request, reply) => {
      const font = await readFile(createRequire(import.meta.url).resolve(file));
      return reply.header("cache-control", "public, max-age=604800").type("font/ttf").send(font);
    });
  }
}
