import { isIPv6 } from "node:net";
import { resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const proxies = z.array(
  z.union([
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(["loopback", "linklocal", "uniquelocal"]),
  ])
);

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(1, 65_535).default(8080),
  PUBLIC_URL: url(/^https?$/, "https://staydesk.example.com")
    .regex(/^[^/]*(\/\/[^/?#@]+\/*)?$/, "must be a host alone, with no path")
    .optional(),
  DATA_DIR: z.string().default(envPaths("staydesk", { suffix: "" }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address such as postgres://user@host/staydesk")
    .optional(),
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.com").optional(),
  MAIL_FROM: z.string().optional(),
  ADVISORY_SOURCE: z
    .string()
    .regex(/^(https?:\/\/.|(?!\w+:\/\/))/i, "must be a file's path or an http(s) address")
    .optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(600),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => proxies.safeParse(list.split(",").map((it) => it.trim())).success,
      "must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8"
    )
    .optional(),
  WEB_APP_DIR: z.string().optional(),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info"], "must be silent, error, warn or info")
    .default("warn"),
});

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join(".")} ${message}`);
    throw new Error(faults.join("\n"));
  }
  const host = isIPv6(env.HOST) ? `[${env.HOST}]` : env.HOST;
  return {
    host: env.HOST,
    port: env.PORT,
    /** The start of every link that we hand out. No trailing slash. */
    publicUrl: (env.PUBLIC_URL ?? `http://${host}:${env.PORT}`).replace(/\/+$/, ""),
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    advisorySource: env.ADVISORY_SOURCE,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
    trustProxy: env.TRUST_PROXY,
    webAppDir: env.WEB_APP_DIR && resolve(env.WEB_APP_DIR),
    logLevel: env.LOG_LEVEL,
    /** Only `staydesk demo` sets this. */
    sampleData: false,
  };
}

export type Settings = ReturnType<typeof readSettings>;
