import type { FastifyHelmetOptions } from "@fastify/helmet";
import type { Settings } from "#infrastructure/settings";

export function securityHeaders({ publicUrl }: Settings): FastifyHelmetOptions {
  const isHttps = publicUrl.startsWith("https:");
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isHttps,
    // The sign-on window reports back to the page that opened it.
    crossOriginOpenerPolicy: false,
    xFrameOptions: { action: "deny" },
  };
}
