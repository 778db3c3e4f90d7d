import { getStateFromPath, type InitialState } from "@react-navigation/native";
import { routes, type Route, type StackName } from "./routes";

/** A screen and its params: what a URL names. */
export interface Place {
  name: string;
  params?: object;
}

interface Entry extends Route {
  stack: string;
}

const entries = new Map<string, Entry>(
  Object.entries<Record<string, Route>>(routes).flatMap(([stack, screens]) =>
    Object.entries(screens).map(([name, route]) => [name, { ...route, stack }] as const)
  )
);

const patterns = {
  screens: Object.fromEntries([...entries].map(([name, { path }]) => [name, path.slice(1)])),
};

export const stackOf = (name: string) => entries.get(name)?.stack;

const roaming = [...entries].filter(([, { roams }]) => roams).map(([name]) => name);

/** A stack's own screens, then its visitors. Search has none, so that it stays ready for the next. */
export function screensOf(stack: StackName): string[] {
  const own = Object.keys(routes[stack]);
  return stack === "Auth" || stack === "SearchTab" ? own : [...new Set([...own, ...roaming])];
}

const firstScreenOf = (stack: string) =>
  [...entries].find(([, entry]) => entry.stack === stack)?.[0];

export function parentOf(name: string): string | undefined {
  const entry = entries.get(name);
  const parent = entry && (entry.parent ?? firstScreenOf(entry.stack));
  return parent === name ? undefined : parent;
}

/** `place` with its params checked or, if they are wrong, the nearest screen above it. */
function nearestValid({ name, params }: Place): Place {
  const parsed = entries.get(name)?.params.safeParse(params ?? {});
  if (parsed?.success) return { name, params: parsed.data };
  const parent = parentOf(name);
  return parent ? nearestValid({ name: parent, params }) : { name };
}

export function placeAt(path: string): Place | undefined {
  const [route] = getStateFromPath(path.replace("#", "?"), patterns)?.routes ?? [];
  return route && nearestValid(route);
}

export function pathTo({ name, params = {} }: Place): string {
  const entry = entries.get(name);
  if (!entry) return "/";
  const values = new Map(Object.entries(params).filter(([, value]) => value !== undefined));
  const path = entry.path.replace(/:(\w+)/g, (_, key: string) => {
    const value = values.get(key);
    values.delete(key);
    return encodeURIComponent(value);
  });
  const query = [...values].map(([key, value]) => `${key}=${encodeURIComponent(value)}`).join("&");
  return query ? `${path}${entry.fragment ? "#" : "?"}${query}` : path;
}

/** The screens from the first of the stack down to `place`, so that Back has somewhere to go. */
function trailTo(place: Place): Place[] {
  const parent = parentOf(place.name);
  if (!parent) return [place];
  return [...trailTo(nearestValid({ name: parent, params: place.params })), place];
}

export function stateAt(place: Place, signedIn: boolean): InitialState {
  const stack = stackOf(place.name) ?? "Auth";
  const trail = stack === "Auth" && signedIn ? [place] : trailTo(place);
  const route = { name: stack, state: { index: trail.length - 1, routes: trail } };
  if (stack !== "Auth") return { routes: [{ name: "Home", state: { routes: [route] } }] };
  return signedIn ? { index: 1, routes: [{ name: "Home" }, route] } : { routes: [route] };
}

/** The screen in front. A stack that has not started yet stands for its first screen. */
export function placeIn(state: InitialState | undefined): Place | undefined {
  const route = state?.routes[state.index ?? state.routes.length - 1];
  if (!route || entries.has(route.name)) return route;
  return placeIn(route.state) ?? { name: firstScreenOf(route.name) ?? "Search" };
}
