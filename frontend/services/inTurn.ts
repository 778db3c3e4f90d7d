import { acrossTabs } from "./otherTabs";

const lastTasks = new Map<string, Promise<unknown>>();

/** Runs the tasks of one name one after another, also between a browser's tabs. */
export function inTurn<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  const start = () => acrossTabs(name, task);
  const result = (lastTasks.get(name) ?? Promise.resolve()).then(start, start);
  lastTasks.set(name, result);
  return result;
}
