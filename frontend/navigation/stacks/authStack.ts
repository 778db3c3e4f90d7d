import { AcceptInviteScreen } from "@/screens/auth/AcceptInviteScreen";
import { ForgotPasswordScreen } from "@/screens/auth/ForgotPasswordScreen";
import { ResetPasswordScreen } from "@/screens/auth/ResetPasswordScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { SsoCallbackScreen } from "@/screens/auth/SsoCallbackScreen";
import type { StackScreens } from "../stackScreens";

export const authStack: StackScreens<"Auth"> = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  SsoCallback: SsoCallbackScreen,
  AcceptInvite: AcceptInviteScreen,
  ResetPassword: ResetPasswordScreen,
};
