import type pg from "pg";

const MAX_STATEMENTS = 500;
const MAX_VALUES = 100;

/** The best plan for a page depends on the company's size and the filters, unless it lists its ids. */
const needsFreshPlan = (text: string) => text.includes(" limit ") && !text.includes('."id" = any(');

const isWorthKeeping = (text: string, values: unknown[]) =>
  values.length > 0 && values.length <= MAX_VALUES && !needsFreshPlan(text);

/** Has a connection parse and plan each statement once, which for most costs more than running it. */
export function keepPlans(client: pg.PoolClient) {
  const query = client.query.bind(client);
  const names = new Map<string, string>();
  let named = 0;

  function nameOf(text: string) {
    if (!names.has(text) && names.size < MAX_STATEMENTS) names.set(text, `s${named++}`);
    return names.get(text);
  }

  async function keptQuery(text: string, values: unknown[]) {
    if (!isWorthKeeping(text, values)) return query(text, values);
    try {
      return await query({ text, values, name: nameOf(text) });
    } catch (error) {
      // A migration has changed the columns of the result. The next try needs a new statement.
      if ((error as pg.DatabaseError).routine === "RevalidateCachedQuery") names.clear();
      throw error;
    }
  }
  Object.assign(client, { query: keptQuery });
}
