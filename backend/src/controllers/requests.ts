import type { Routes } from "./http/routes";

export function requestRoutes(_routes: Routes) {}
