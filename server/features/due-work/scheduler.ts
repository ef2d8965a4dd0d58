import type { Context } from "../../context.ts";
import { subscribeToChannel, type Subscription } from "../../db/listen.ts";
import type { DueJob, Feature } from "../../feature.ts";
import { createInboxJob } from "./inbox-job.ts";
import { runDueWork } from "./run-due-work.ts";
import { createSerialRunner } from "./serial-runner.ts";

const POLL_INTERVAL_MS = 5000;

export interface Scheduler {
  /** Runs due work on a timer, and whenever the operator changes something. */
  start(): Promise<void>;
  /** Resolves once everything due by the time of the call is done. */
  runDueWork(): Promise<void>;
  /** Resolves once the batches in progress are done. */
  stop(): Promise<void>;
}

export function createScheduler(context: Context, features: Feature[]): Scheduler {
  const stopController = new AbortController();
  const runners = [
    createSerialRunner(() => runGlobalDueWork(context, features), logError),
    ...groupJobs(features).map((jobs) =>
      createSerialRunner(() => runDueWork(context, jobs, stopController.signal), logError),
    ),
  ];
  let timer: NodeJS.Timeout | undefined;
  let subscription: Promise<Subscription> | undefined;

  function logError(error: unknown): void {
    context.logger.error({ err: error }, "Due work failed");
  }

  function triggerRuns(): void {
    for (const runner of runners) void runner.queueRun();
  }

  return {
    start: async () => {
      timer = setInterval(triggerRuns, POLL_INTERVAL_MS);
      subscription = subscribeToChannel(context, "inbox", { onPayload: triggerRuns, onConnect: triggerRuns });
      await subscription;
    },
    runDueWork: async () => {
      for (const runner of runners) await runner.queueRun();
    },
    stop: async () => {
      stopController.abort();
      clearInterval(timer);
      await (await subscription)?.close();
      await Promise.all(runners.map((runner) => runner.waitUntilIdle()));
    },
  };
}

/** Groups run concurrently. A job that calls a provider is alone in its group, so that a hang delays no other job. */
function groupJobs(features: Feature[]): DueJob[][] {
  const jobs = [createInboxJob(features), ...features.flatMap((feature) => feature.dueJobs ?? [])];
  const databaseJobs = jobs.filter((job) => job.callProviders === undefined);
  const providerJobs = jobs.filter((job) => job.callProviders !== undefined);
  return [databaseJobs, ...providerJobs.map((job) => [job])];
}

async function runGlobalDueWork(context: Context, features: Feature[]): Promise<void> {
  for (const feature of features) await feature.runGlobalDueWork?.(context, context.clock.now());
}
