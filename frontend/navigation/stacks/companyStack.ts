import type { StackScreens } from "../stackScreens";

export const companyStack: StackScreens<"CompanyTab"> = {};
