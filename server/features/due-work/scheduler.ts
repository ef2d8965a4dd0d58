import type { Context } from "../../context.ts";
import { subscribeToChannel, type Subscription } from "../../db/listen.ts";
import type { Feature } from "../../feature.ts";
import { createInboxJob } from "./inbox-job.ts";
import { runDueWork } from "./run-due-work.ts";

const POLL_INTERVAL_MS = 5000;

export interface Scheduler {
  /** Runs due work on a timer, and whenever the operator changes something. */
  start(): Promise<void>;
  /** Resolves once everything due by the time of the call is done. */
  runDueWork(): Promise<void>;
  /** Resolves once the batch in progress is done. */
  stop(): Promise<void>;
}

export function createScheduler(context: Context, features: Feature[]): Scheduler {
  const jobs = [createInboxJob(features), ...features.flatMap((feature) => feature.dueJobs ?? [])];
  const stopController = new AbortController();
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;
  let subscription: Promise<Subscription> | undefined;

  /** Runs never overlap, and callers that arrive during one share the next. */
  function queueRun(): Promise<void> {
    if (queuedRun) return queuedRun;
    queuedRun = lastRun.then(() => {
      queuedRun = undefined;
      return runDueWork(context, jobs, context.clock.now(), stopController.signal);
    });
    lastRun = queuedRun.catch((error: unknown) => context.logger.error({ err: error }, "Due work failed"));
    return queuedRun;
  }

  function triggerRun(): void {
    void queueRun();
  }

  return {
    runDueWork: queueRun,
    start: async () => {
      timer = setInterval(triggerRun, POLL_INTERVAL_MS);
      subscription = subscribeToChannel(context, "inbox", { onPayload: triggerRun, onConnect: triggerRun });
      await subscription;
    },
    stop: async () => {
      stopController.abort();
      clearInterval(timer);
      await (await subscription)?.close();
      await lastRun;
    },
  };
}
