import type { StackScreens } from "../stackScreens";

export const authStack: StackScreens<"Auth"> = {};
