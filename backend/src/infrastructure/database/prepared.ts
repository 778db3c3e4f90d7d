import type { Compilable, CompiledQuery } from "kysely";
import type { Database } from "./database";
import { engineOf, type Engine } from "./dialects";

class Slot {
  constructor(readonly index: number) {}
}

/**
 * For a query on a hot path, where building it costs more than running it. It is built once, on
 * stand-ins for the arguments, so `build` may do nothing with them but pass them on as values.
 */
export function prepared<Args extends (string | number)[], Row>(
  build: (db: Database, ...args: Args) => Compilable<Row>
) {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};

  function compile(db: Database, args: Args) {
    const slots: unknown = args.map((_, index) => new Slot(index));
    return build(db, ...(slots as Args)).compile();
  }

  return async (db: Database, ...args: Args): Promise<Row[]> => {
    const query = (compiled[engineOf(db)] ??= compile(db, args));
    const parameters = query.parameters.map((it) => (it instanceof Slot ? args[it.index] : it));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
