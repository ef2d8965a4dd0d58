import { fromPesos } from "@lending/core/money.ts";
import { buildServer } from "@lending/server/build-server.ts";
import { createMetricsServer } from "@lending/server/production/metrics.ts";
import { expect, onTestFinished, test } from "vitest";
import { createBorrower } from "../support/loans.ts";
import { createTestWorld } from "../support/test-world.ts";
import { parseManilaTime, type World } from "../support/world.ts";

/** A server on the world's database whose clock is fixed at `now`. It does not listen, so it runs no due work. */
async function buildMeasuredServer(world: World, now = new Date()) {
  const server = await buildServer({ ...world.server.context, clock: { now: () => now } }, world.config);
  onTestFinished(() => server.http.close());
  const metricsServer = createMetricsServer(server);
  return {
    http: server.http,
    readMetrics: async () => (await metricsServer.inject("/metrics")).body.split("\n"),
  };
}

test("latency is counted by route pattern and status", async () => {
  const { http, readMetrics } = await buildMeasuredServer(await createTestWorld());
  await http.inject("/loans/1");
  await http.inject("/loans/2");
  expect(await readMetrics()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/loans/:id",status="401"} 2',
  );
});

test("sweep lag is the time since the oldest row fell due", async () => {
  const world = await createTestWorld();
  await createBorrower(world);
  const { readMetrics } = await buildMeasuredServer(world, parseManilaTime("2027-02-08 00:10"));
  expect(await readMetrics()).toContain('sweep_lag_seconds{table="accounts"} 600');
});

test("the oldest pending payment's age is reported", async () => {
  const world = await createTestWorld();
  const { createdAt } = await (await createBorrower(world)).startPayment(fromPesos(500));
  const { readMetrics } = await buildMeasuredServer(world, new Date(Date.parse(createdAt) + 90_000));
  expect(await readMetrics()).toContain("oldest_pending_payment_age_seconds 90");
});
