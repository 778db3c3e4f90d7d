import type { FastifyInstance } from "fastify";
import type { Platform } from "#core/platform";
import { companyRoutes } from "./accounts/company";
import { myAccountRoutes, twoStepRoutes } from "./accounts/myAccount";
import { linkRoutes, signInRoutes } from "./accounts/signIn";
import { signOnPages } from "./accounts/signOnPages";
import { userRoutes } from "./accounts/users";
import type { Routes } from "./http/routes";

export async function accountRoutes(routes: Routes, platform: Platform, app: FastifyInstance) {
  signInRoutes(routes, platform);
  linkRoutes(routes, platform);
  myAccountRoutes(routes, platform);
  twoStepRoutes(routes, platform);
  companyRoutes(routes);
  userRoutes(routes, platform);
  await app.register(signOnPages, { platform });
}
