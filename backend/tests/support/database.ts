import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { onTestFinished } from "vitest";

/** With this set, the suite runs on PostgreSQL, in a database of its own for each test. */
const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings that point at an empty database and data folder, both removed after the test. */
export async function emptyDatabase(): Promise<Record<string, string>> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "staydesk-test-"));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
  if (!postgresUrl) return { DATA_DIR };

  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { DATA_DIR, DATABASE_URL: url.href };
}
