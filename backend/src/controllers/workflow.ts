import type { Routes } from "./http/routes";

export function workflowRoutes(_routes: Routes) {}
