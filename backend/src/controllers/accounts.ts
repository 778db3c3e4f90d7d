import type { FastifyInstance } from "fastify";
import type { Platform } from "#core/platform";
import { signInRoutes } from "./accounts/signIn";
import { userRoutes } from "./accounts/users";
import type { Routes } from "./http/routes";

export async function accountRoutes(routes: Routes, platform: Platform, _app: FastifyInstance) {
  signInRoutes(routes, platform);
  userRoutes(routes, platform);
}
