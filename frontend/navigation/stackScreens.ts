import type { ComponentType } from "react";
import type { ScreenOf, StackName } from "./routes";

/** The component of each of a stack's screens. They take no props, and read `useParams`. */
export type StackScreens<Stack extends StackName> = Record<ScreenOf<Stack>, ComponentType>;

export interface LoadedStack {
  screens?: Partial<Record<string, ComponentType>>;
  /** Present when the screens could not be fetched. */
  retry?: () => void;
}
