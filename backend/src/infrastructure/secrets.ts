import { createHash, randomBytes } from "node:crypto";
import type { Database } from "./database/database";

export const randomToken = (): string => randomBytes(32).toString("base64url");

export const sha256 = (text: string): string =>
  createHash("sha256").update(text).digest("base64url");

/** A random key, made once and kept in the database so that every server shares it. */
export async function loadSecret(db: Database, name: string) {
  await db
    .insertInto("secrets")
    .values({ name, value: randomToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom("secrets")
    .select("value")
    .where("name", "=", name)
    .executeTakeFirstOrThrow();
  return Buffer.from(value, "base64url");
}
