import { defineConfig } from "vitest/config";

// tests/sqlite and tests/postgres hold what only that engine can show. The rest runs on either.
const otherEngine = process.env.TEST_DATABASE_URL ? "sqlite" : "postgres";

export default defineConfig({
  test: {
    include: ["tests/**/*.test.ts"],
    exclude: [`tests/${otherEngine}/**`],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each test has its own database, so files can share loaded modules.
    isolate: false,
    // The default keeps a core free, which is half of a small machine.
    maxWorkers: "100%",
  },
});
