import { AccountScreen } from "@/screens/account/AccountScreen";
import { DevicesScreen } from "@/screens/account/DevicesScreen";
import { PasswordScreen } from "@/screens/account/PasswordScreen";
import { TwoStepScreen } from "@/screens/account/TwoStepScreen";
import { ActivityScreen } from "@/screens/company/ActivityScreen";
import { CompanyProfileScreen } from "@/screens/company/CompanyProfileScreen";
import { CompanyScreen } from "@/screens/company/CompanyScreen";
import { UserScreen } from "@/screens/company/UserScreen";
import { UsersScreen } from "@/screens/company/UsersScreen";
import type { StackScreens } from "../stackScreens";

export const companyStack: StackScreens<"CompanyTab"> = {
  Company: CompanyScreen,
  CompanyProfile: CompanyProfileScreen,
  Users: UsersScreen,
  User: UserScreen,
  Account: AccountScreen,
  Password: PasswordScreen,
  TwoStep: TwoStepScreen,
  Devices: DevicesScreen,
  Activity: ActivityScreen,
};
