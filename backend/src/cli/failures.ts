import { Refusal } from "@staydesk/domain/refusal";
import { ZodError } from "zod";
import { isOutage } from "#infrastructure/database/dialects";

const flagOf = (field: string) => `--${field.replace(/[A-Z]/g, "-$&").toLowerCase()}`;

/** The cause of a failed command. A field that failed validation is named as its flag. */
export function describeFailure(error: unknown): string {
  if (error instanceof ZodError) {
    return error.issues
      .map(({ path, message }) => (path[0] ? `${flagOf(String(path[0]))}: ${message}` : message))
      .join("\n");
  }
  if (error instanceof Refusal && error.details.fields) {
    return Object.entries(error.details.fields)
      .map(([field, message]) => `${flagOf(field)}: ${message}`)
      .join("\n");
  }
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return isOutage(error) ? `The database is not available: ${error.message}` : error.message;
}
