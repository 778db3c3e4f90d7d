import { Cron } from "croner";
import { accountJobs } from "./accounts/jobs";
import { catalogJobs } from "./catalog/jobs";
import type { Job } from "./job";
import { pruneNotices } from "./notices/prune";
import type { Platform } from "./platform";
import { pruneIdempotencyKeys } from "./records/idempotency";
import { requestJobs } from "./requests/jobs";
import { reservationJobs } from "./reservations/jobs";
import { supplyJobs } from "./supply/jobs";
import { workflowJobs } from "./workflow/jobs";

export const jobs: Job[] = [
  ...reservationJobs,
  ...requestJobs,
  ...workflowJobs,
  ...accountJobs,
  ...catalogJobs,
  ...supplyJobs,
  { name: "prune notices", everySeconds: 6 * 3600, run: pruneNotices },
  { name: "prune idempotency keys", everySeconds: 3600, run: pruneIdempotencyKeys },
];

/** Runs each job within a second, which catches up after downtime, and then at its interval. */
export function startJobs(platform: Platform) {
  const latestRuns = new Map<Job, Promise<unknown>>();
  const timers = jobs.map(
    (job) =>
      new Cron("* * * * * *", { interval: job.everySeconds, protect: true }, async () => {
        const logFailure = (err: unknown) =>
          platform.log.error({ err, job: job.name }, "job failed");
        const run = job.run(platform).catch(logFailure);
        latestRuns.set(job, run);
        await run;
      })
  );

  return async function stopJobs() {
    for (const timer of timers) timer.stop();
    await Promise.all(latestRuns.values());
  };
}
