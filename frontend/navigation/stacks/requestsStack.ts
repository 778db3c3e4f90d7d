import type { StackScreens } from "../stackScreens";

export const requestsStack: StackScreens<"RequestsTab"> = {};
