import {
  CamelCasePlugin,
  PostgresQueryCompiler,
  SqliteQueryCompiler,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
} from "kysely";
import { rowMaker } from "./rowMaker";

// Names are camelCase in code and snake_case in the database. Kysely's plugin copies a query's whole
// tree to rename them, which costs more than many queries do, so the compilers rename as they write.

class ColumnNames extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs) {
    return node;
  }

  override async transformResult({ result }: PluginTransformResultArgs) {
    const names = Object.keys(result.rows[0] ?? {});
    if (names.every((name) => name === this.inCode(name))) return result;
    const toRow = rowMaker(names.map((name) => this.inCode(name)));
    return { ...result, rows: result.rows.map((row) => toRow(Object.values(row))) };
  }

  inCode(name: string) {
    return this.camelCase(name);
  }

  inDatabase(name: string) {
    return this.snakeCase(name);
  }
}

export const columnNames = new ColumnNames();

export class SqliteCompiler extends SqliteQueryCompiler {
  protected override sanitizeIdentifier(name: string) {
    return super.sanitizeIdentifier(columnNames.inDatabase(name));
  }
}

export class PostgresCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string) {
    return super.sanitizeIdentifier(columnNames.inDatabase(name));
  }
}
