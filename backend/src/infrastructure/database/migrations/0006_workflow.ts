import type { Schema } from "../schema";

export async function createWorkflow(_schema: Schema) {}
