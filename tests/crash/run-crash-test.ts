import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "@lending/core/day.ts";
import { runWithTimeout } from "@lending/server/timeout.ts";
import { createEventCounter } from "../support/event-counter.ts";
import { createRandom } from "../support/random.ts";
import { startWorld } from "../support/world.ts";
import { type Account, createAccountPair } from "./accounts.ts";
import { assertAcknowledgedAreCredited, assertBooksAgree, listUncreditedPayments } from "./checks.ts";
import { startClusterNode } from "./cluster.ts";
import type { CrashRun } from "./crash-run.ts";
import { makePayment } from "./payments.ts";

const PAYMENTS_PER_ROUND = 200;
const CONCURRENT_PAYMENT_COUNT = 24;
/** Fewer than the concurrent payments, so that the servers contend for the same customers. */
const ACTIVE_ACCOUNT_COUNT = 12;
const ROUND_TIMEOUT_MS = 3 * MINUTE_MS;
/** A payment is polled 1, 2, 4 and 8 minutes after it starts, and a crash can cost it a poll. */
const RECOVERY_TIMEOUT_MS = 10 * MINUTE_MS;

/** Each round takes 200 payments, kills one server and cuts the database connections. Returns the event counts. */
export async function runCrashTest(roundCount: number, logProgress: (line: string) => void) {
  await using resources = new AsyncDisposableStack();
  const world = resources.adopt(await startWorld(), ({ close }) => close());
  // The world's own server only opens accounts. Recovery must be the work of the two processes.
  const accounts: Account[] = [];
  for (let index = 0; index < roundCount; index++) accounts.push(...(await createAccountPair(world)));
  await world.server.scheduler.stop();

  const run: CrashRun = {
    ...createEventCounter(),
    world,
    accounts,
    nodes: [
      resources.use(await startClusterNode(world, "crash-server-1")),
      resources.use(await startClusterNode(world, "crash-server-2")),
    ],
    random: createRandom(Date.now()),
    takenPayments: [],
    repaymentIds: new Set(),
  };
  for (let round = 1; round <= roundCount; round++) {
    await runWithTimeout(ROUND_TIMEOUT_MS, () => runRound(run));
    await assertAcknowledgedAreCredited(run, run.takenPayments.slice(-PAYMENTS_PER_ROUND));
    logProgress(`Round ${round} of ${roundCount}: ${run.takenPayments.length} payments taken`);
  }
  logProgress("Waiting for the servers to poll the payments whose webhooks were dropped");
  await runWithTimeout(RECOVERY_TIMEOUT_MS, (signal) => waitUntilAllCredited(run, signal));
  await assertBooksAgree(run);
  return run.counts;
}

/** Each fault starts together with a random payment, while the other payments are in flight. */
async function runRound(run: CrashRun) {
  const { random } = run;
  const activeAccounts = Array.from({ length: ACTIVE_ACCOUNT_COUNT }, () => random.drawItem(run.accounts));
  const faults = [killServer, cutConnections].map((injectFault) => ({
    injectFault,
    paymentIndex: random.drawInteger(CONCURRENT_PAYMENT_COUNT, PAYMENTS_PER_ROUND - 1),
    trigger: Promise.withResolvers<void>(),
  }));
  const paymentIndexes = Array(PAYMENTS_PER_ROUND).keys();

  async function runWorker() {
    for (const paymentIndex of paymentIndexes) {
      for (const fault of faults) if (fault.paymentIndex === paymentIndex) fault.trigger.resolve();
      await makePayment(run, random.drawItem(activeAccounts));
    }
  }

  await Promise.all([
    ...Array.from({ length: CONCURRENT_PAYMENT_COUNT }, runWorker),
    ...faults.map(({ trigger, injectFault }) => trigger.promise.then(() => injectFault(run))),
  ]);
}

async function killServer({ nodes, random, countEvent }: CrashRun) {
  await random.drawItem(nodes).killAndRestart();
  countEvent("servers killed");
}

async function cutConnections({ nodes, countEvent }: CrashRun) {
  for (const node of nodes) countEvent("database connections cut", await node.cutConnections());
}

async function waitUntilAllCredited(run: CrashRun, signal: AbortSignal) {
  let uncredited = run.takenPayments;
  while (uncredited.length > 0) {
    await sleep(SECOND_MS, undefined, { signal });
    uncredited = await listUncreditedPayments(run, uncredited);
  }
}
