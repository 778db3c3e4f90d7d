import type { RefusalTable } from "../common/refusals";

export const accountRefusals = {
  invalid_credentials: { status: 401, message: "Wrong e-mail or password" },
  code_required: { status: 401, message: "Enter the code from your authenticator app" },
  invalid_code: { status: 401, message: "This code is wrong, or has already been used" },
  sign_on_expired: { status: 401, message: "This single sign-on has expired. Start it again" },
  link_expired: { status: 409, message: "This link has expired, or has already been used" },
  last_admin: {
    status: 409,
    message: "A company needs at least one active admin. Make a colleague an admin first",
  },
  already_member: { status: 409, message: "This colleague already has an active account" },
  address_in_use: {
    status: 409,
    message:
      "This e-mail address is active in another company. Ask that company to deactivate it, then use this link again",
  },
  two_step_required: { status: 409, message: "Your company requires two-step sign-in" },
  own_two_step_first: {
    status: 409,
    message: "Turn on two-step sign-in for yourself before you require it of your colleagues",
  },
  provider_failed: {
    status: 409,
    message: "Your company's sign-in provider did not confirm who you are. Try again",
  },
  own_account: { status: 409, message: "Another admin must do this for your own account" },
} as const satisfies RefusalTable;
