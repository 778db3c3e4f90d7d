import { v7 } from "uuid";

/** Ids rise with time, so "newest first" is the order of a table's key. */
export const newId = (): string => v7();
