import * as endpoints from "@staydesk/domain/accounts/companyEndpoints";
import { listActivity } from "@staydesk/domain/accounts/trailEndpoints";
import { changeProfile, requireTwoStep, securityOf } from "#core/accounts/companies";
import { trailPage } from "#core/accounts/trail";
import type { Routes } from "../http/routes";

export function companyRoutes(routes: Routes) {
  routes.read(endpoints.getCompany, "member", ({ company }) => company);
  routes.change(
    endpoints.changeCompany,
    { policy: "admin", activity: "company.changed" },
    (context, { body }) => changeProfile(context, body)
  );

  routes.read(endpoints.getSecurity, "member", securityOf);
  routes.change(
    endpoints.changeSecurity,
    {
      policy: "admin",
      activity: ({ body }) =>
        body.requireTwoStep ? "company.two_step_required" : "company.two_step_optional",
    },
    async (context, { body }) => {
      await requireTwoStep(context, body.requireTwoStep);
      return securityOf(context);
    }
  );

  routes.read(listActivity, "admin", (context, { query }) => trailPage(context, query));
}
