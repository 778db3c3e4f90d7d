import * as endpoints from "@staydesk/domain/accounts/myAccountEndpoints";
import { admitUser, keyOf, meOf } from "#core/accounts/members";
import {
  changeDetails,
  confirmWithPassword,
  mySecurity,
  prepareNewPassword,
  replacePassword,
} from "#core/accounts/myAccount";
import { replaceRecoveryCodes } from "#core/accounts/signIn/twoStepCodes";
import { endSignIn } from "#core/accounts/signIns";
import {
  confirmWithCode,
  offerSecret,
  turnOffTwoStep,
  turnOnTwoStep,
} from "#core/accounts/twoStep";
import type { Context } from "#core/context";
import type { Platform } from "#core/platform";
import type { Http, Routes } from "../http/routes";

export function myAccountRoutes(routes: Routes, platform: Platform) {
  routes.read(endpoints.getMySecurity, "signedIn", mySecurity);

  routes.change(
    endpoints.changeMyDetails,
    { policy: "member", activity: "account.changed" },
    async (context, { body }) => {
      await changeDetails(context, body);
      return meOf(platform, await admitUser(context.db, keyOf(context.user)));
    }
  );
  routes.change(
    endpoints.changePassword,
    {
      policy: "member",
      activity: "account.password_changed",
      prepare: (context, { body }, { request }) =>
        prepareNewPassword(platform, context, { ...body, address: request.ip }),
    },
    (context, _input, prepared) => replacePassword(context, prepared)
  );
  routes.change(
    endpoints.signOutDevice,
    { policy: "member", activity: "access.device_signed_out" },
    (context, { params }) => endSignIn(context, params.id)
  );
}

export function twoStepRoutes(routes: Routes, platform: Platform) {
  const withCode = (context: Context, { body }: { body: { code: string } }, { request }: Http) =>
    confirmWithCode(platform, context, { ...body, address: request.ip });

  routes.change(
    endpoints.startTwoStep,
    {
      policy: "signedIn",
      activity: "account.two_step_started",
      prepare: (context, { body }, { request }) =>
        confirmWithPassword(platform, context, { ...body, address: request.ip }),
    },
    offerSecret
  );
  routes.change(
    endpoints.confirmTwoStep,
    { policy: "signedIn", activity: "account.two_step_on" },
    async (context, { body }) => ({ recoveryCodes: await turnOnTwoStep(context, body.code) })
  );
  routes.change(
    endpoints.renewRecoveryCodes,
    { policy: "member", activity: "account.recovery_codes_renewed", prepare: withCode },
    async ({ db }, _input, identityId) => ({
      recoveryCodes: await replaceRecoveryCodes(db, identityId),
    })
  );
  routes.change(
    endpoints.stopTwoStep,
    { policy: "member", activity: "account.two_step_off", prepare: withCode },
    (context, _input, identityId) => turnOffTwoStep(context, identityId)
  );
}
