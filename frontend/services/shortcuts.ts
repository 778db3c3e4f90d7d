import { isBrowser } from "./platform";

export interface Shortcut {
  /** One key, or two in a row, named as in `KeyboardEvent.key`. */
  keys: [string] | [string, string];
  label: string;
  run: () => void;
}

export type ShortcutScope = "screen" | "app";

type Source = () => Shortcut[];

const SEQUENCE_PAUSE = 1500;
const sources = { screen: new Set<Source>(), app: new Set<Source>() };
let previous = { key: "", at: 0 };

/** A screen's shortcut hides the app's on the same keys. */
export function activeShortcuts(): Shortcut[] {
  const all = [...sources.screen, ...sources.app].flatMap((source) => source());
  return all.filter(
    ({ keys }, index) => all.findIndex((other) => other.keys.join() === keys.join()) === index
  );
}

const isTypingOrInDialog = ({ target }: KeyboardEvent) =>
  (target instanceof Element && target.matches("input, textarea")) ||
  document.querySelector("[aria-modal]") !== null;

function onKeyDown(event: KeyboardEvent) {
  if (event.ctrlKey || event.metaKey || event.altKey || isTypingOrInDialog(event)) return;
  const lead = event.timeStamp - previous.at < SEQUENCE_PAUSE ? previous.key : "";
  const shortcuts = activeShortcuts();
  const match =
    shortcuts.find(({ keys }) => keys[0] === lead && keys[1] === event.key) ??
    shortcuts.find(({ keys }) => keys.length === 1 && keys[0] === event.key);
  previous = { key: match ? "" : event.key, at: event.timeStamp };
  if (!match) return;
  event.preventDefault();
  match.run();
}

if (isBrowser) document.addEventListener("keydown", onKeyDown);

/** Runs the screen's shortcut for one key, if there is one. */
export function pressShortcut(key: string): boolean {
  const all = [...sources.screen].flatMap((source) => source());
  const match = all.find(({ keys }) => keys.join() === key);
  match?.run();
  return match !== undefined;
}

let passedOn: string | undefined;

/** Leaves a key for the screen that is about to open. */
export function passKeyOn(key: string) {
  passedOn = key;
}

export function registerShortcuts(scope: ShortcutScope, source: Source) {
  sources[scope].add(source);
  if (passedOn && pressShortcut(passedOn)) passedOn = undefined;
  return () => void sources[scope].delete(source);
}
