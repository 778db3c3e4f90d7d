import { company } from "./accounts/company";
import { myAccount } from "./accounts/myAccount";
import { waysIn } from "./accounts/waysIn";

export const accounts = { ...waysIn, ...myAccount, ...company };
