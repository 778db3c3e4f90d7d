import type { StackScreens } from "../stackScreens";

export const searchStack: StackScreens<"SearchTab"> = {};
