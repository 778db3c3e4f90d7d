import { getMe } from "@staydesk/domain/accounts/signInEndpoints";
import type { FastifyInstance } from "fastify";
import type { Platform } from "#core/platform";
import type { Routes } from "./http/routes";

export async function accountRoutes(routes: Routes, platform: Platform, _app: FastifyInstance) {
  const { sampleData } = platform.settings;
  routes.read(getMe, "member", ({ user, company }) => ({ user, company, sampleData }));
}
