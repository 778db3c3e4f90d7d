import { readdirSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addPrivateRecords } from "../access/records";
import { startAgency } from "../support/bookings";
import { addCompany } from "../support/people";
import { FORGED_CURSORS, ODD_BODIES, ODD_VALUES } from "./oddValues";

// Each request is a valid one, taken from the access table, with one thing wrong. So it gets past
// the checks of the other fields, and reaches the queries if its own check is missing.

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const VALUES_PER_FIELD = Number(process.env.FUZZ_VALUES ?? 5);

const features = await Promise.all(
  readdirSync(new URL("../access/rows", import.meta.url))
    .map((file) => file.replace(".ts", ""))
    .map(async (name) => [name, (await import(`../access/rows/${name}.ts`)).rows])
);

let draws = 0;
function someOf(values) {
  const length = Math.min(VALUES_PER_FIELD, values.length);
  const subsets = fc.shuffledSubarray(values, { minLength: length, maxLength: length });
  return fc.sample(subsets, { seed: SEED * 100_000 + draws++, numRuns: 1 })[0];
}

/** The path to every field of a JSON schema, through the first item of each list. */
function fieldsOf({ properties = {}, items } = {}, path) {
  const inner = items ? [[0, items]] : Object.entries(properties);
  return inner.flatMap(([name, schema]) => [[...path, name], ...fieldsOf(schema, [...path, name])]);
}

const withValue = (target, [name, ...rest], value) =>
  Object.assign(structuredClone(target ?? (name === 0 ? [] : {})), {
    [name]: rest.length > 0 ? withValue(target?.[name], rest, value) : value,
  });

/** For the open routes, which have no valid request in the table. */
const plausible = ({ properties = {}, required = [] } = {}) =>
  Object.fromEntries(
    required.map((name) => [
      name,
      name === "email" ? "a@agency.test" : (properties[name].enum?.[0] ?? "x".repeat(43)),
    ])
  );

const PARTS = { path: "params", query: "query", header: "headers" };

function* faultsOf({ parameters = [] }, bodySchema) {
  const named = parameters.map((parameter) => [PARTS[parameter.in], parameter.name]);
  for (const path of [...named, ...fieldsOf(bodySchema, ["body"])]) {
    const values = path[1] === "cursor" ? FORGED_CURSORS : ODD_VALUES;
    for (const value of someOf(values)) yield { path, value };
  }
  if (bodySchema) for (const value of someOf(ODD_BODIES)) yield { path: ["raw"], value };
}

const encoded = (value) => encodeURIComponent(String(value).toWellFormed());

function send(caller, route, { params = {}, query = {}, headers = {}, body, raw }) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) => encoded(params[name]));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((one) => `${name}=${encoded(one)}`)
  );
  const asText = Object.entries(headers).map(([name, value]) => [name, String(value)]);
  return caller.call(method, `${path}?${pairs.join("&")}`, {
    body: raw ?? JSON.stringify(body),
    headers: { ...Object.fromEntries(asText), "content-type": "application/json" },
  });
}

test.each(features)("no odd request to %s gives a 500", { timeout: 600_000 }, async (_, rows) => {
  const agency = await startAgency({ offer: { allotment: 100_000 } });
  const { server, agent: owner, admin } = agency;
  const world = { ...agency, owner, outsider: (await addCompany(server)).admin };
  await addPrivateRecords(world);
  const { paths } = (await server.nobody.get("/openapi.json")).body;

  const failures = [];
  for (const [route, [access, prepare]] of Object.entries(rows)) {
    const [method, pattern] = route.split(" ");
    const operation = paths[pattern.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()];
    const bodySchema = Object.values(operation.requestBody?.content ?? {})[0]?.schema;
    const caller = access === "personalRecord" ? owner : admin;

    let valid;
    for (const { path, value } of faultsOf(operation, bodySchema)) {
      valid ??= (await prepare?.({ ...world, caller })) ?? {
        body: bodySchema && plausible(bodySchema),
      };
      const plain = JSON.parse(JSON.stringify(valid));
      const { status } = await send(caller, route, withValue(plain, path, value));

      if (status >= 500)
        failures.push([route, path.join("."), JSON.stringify(value)?.slice(0, 60)]);
      if (status === 429) await server.db.deleteFrom("attempts").execute();
      if (status < 300 && method !== "GET") valid = undefined;
    }
  }
  expect(failures, server.logLines.join("")).toEqual([]);
});
