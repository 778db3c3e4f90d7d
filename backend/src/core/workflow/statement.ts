import { byCurrency } from "@staydesk/domain/catalog/ordering";
import { toAmount, type MinorUnits } from "@staydesk/domain/common/money";
import {
  plusMonths,
  type Month,
  type Statement,
  type StatementFigures,
} from "@staydesk/domain/workflow/statement";
import { expressionBuilder, sql } from "kysely";
import type { Tables } from "#infrastructure/database/database";
import type { Context } from "../context";

const row = expressionBuilder<Tables, "reservations">();

/** Holds are left out, and so are cancellations that cost nothing. Agents see what they booked. */
export const onStatement = ({ user }: Context, month: Month) =>
  row.and([
    row("checkOut", ">=", `${month}-01`),
    row("checkOut", "<", `${plusMonths(month, 1)}-01`),
    row("reservations.status", "<>", "pending"),
    row("cancellationCharge", "is", null).or("cancellationCharge", ">", 0),
    user.role === "admin" ? row.lit(true) : row("createdBy", "=", user.id),
  ]);

const unlessCancelled = (column: "totalPrice" | "sellingPrice") =>
  sql<MinorUnits>`case when ${sql.ref("cancellationCharge")} is null then ${sql.ref(column)} else 0 end`;

/** What one reservation adds to the statement: of a cancelled stay, only its charge. */
export const contribution = {
  net: unlessCancelled("totalPrice"),
  selling: unlessCancelled("sellingPrice"),
  charges: sql<MinorUnits>`coalesce(${sql.ref("cancellationCharge")}, 0)`,
};

type Sums = Record<"stays" | keyof typeof contribution, number>;

function figuresOf(parts: Sums[], currency: string): StatementFigures {
  const sum = (figure: keyof Sums) => parts.reduce((total, part) => total + part[figure], 0);
  return {
    stays: sum("stays"),
    net: toAmount(sum("net"), currency),
    selling: toAmount(sum("selling"), currency),
    margin: toAmount(sum("selling") - sum("net"), currency),
    charges: toAmount(sum("charges"), currency),
  };
}

function groupBy<Part>(parts: Part[], keyOf: (part: Part) => string) {
  const groups = new Map<string, Part[]>(parts.map((part) => [keyOf(part), []]));
  for (const part of parts) groups.get(keyOf(part))?.push(part);
  return [...groups];
}

export async function userNames({ scope }: Context) {
  const users = await scope.select("users").select(["id", "fullName"]).execute();
  return new Map(users.map(({ id, fullName }) => [id, fullName]));
}

export async function statementFor(context: Context, month: Month): Promise<Statement> {
  const parts = await context.scope
    .select("reservations")
    .select(["currency", "createdBy", "supplier"])
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere("cancellationCharge", "is", null).as("stays"),
      fn.sum<number>(contribution.net).as("net"),
      fn.sum<number>(contribution.selling).as("selling"),
      fn.sum<number>(contribution.charges).as("charges"),
    ])
    .where(onStatement(context, month))
    .groupBy(["currency", "createdBy", "supplier"])
    .execute();
  const names = await userNames(context);

  const currencies = groupBy(parts, (part) => part.currency).map(([currency, inCurrency]) => {
    const linesBy = (key: "createdBy" | "supplier") =>
      groupBy(inCurrency, (part) => part[key])
        .map(([id, group]) => ({ id, name: names.get(id) ?? id, ...figuresOf(group, currency) }))
        .sort((a, b) => Number(b.selling) - Number(a.selling) || a.name.localeCompare(b.name));
    return {
      currency,
      ...figuresOf(inCurrency, currency),
      byAgent: linesBy("createdBy"),
      bySupplier: linesBy("supplier"),
    };
  });
  const compare = byCurrency(context.company.defaultCurrency);
  return { month, currencies: currencies.sort((a, b) => compare(a.currency, b.currency)) };
}
