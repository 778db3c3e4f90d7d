import type { ComponentType } from "react";
import { AcceptInviteScreen } from "@/screens/auth/AcceptInviteScreen";
import { ForgotPasswordScreen } from "@/screens/auth/ForgotPasswordScreen";
import { ResetPasswordScreen } from "@/screens/auth/ResetPasswordScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { SsoCallbackScreen } from "@/screens/auth/SsoCallbackScreen";
import type { ScreenOf } from "./routes";

export const authScreens: Record<ScreenOf<"Auth">, ComponentType> = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  SsoCallback: SsoCallbackScreen,
  AcceptInvite: AcceptInviteScreen,
  ResetPassword: ResetPasswordScreen,
};
