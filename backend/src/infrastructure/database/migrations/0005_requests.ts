import type { Schema } from "../schema";

export async function createRequests(_schema: Schema) {}
