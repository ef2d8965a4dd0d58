import { SECOND_MS } from "@lending/core/day.ts";
import { fastify, type FastifyInstance } from "fastify";
import { type RawBuilder, sql } from "kysely";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Server } from "../build-server.ts";
import type { Context } from "../context.ts";
import { features } from "../features/registry.ts";
import { getRoutePattern } from "../http/request-log.ts";

const dueTables = new Set(features.flatMap((feature) => feature.dueJobs ?? []).map((job) => job.table));

/** A second HTTP server, not yet listening, so that Prometheus metrics never share the public port. */
export function createMetricsServer({ http, context }: Server): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(createLatencyHistogram(http));
  registry.registerMetric(createSweepLagGauge(context));
  registry.registerMetric(createPendingPaymentGauge(context));
  return fastify().get("/metrics", (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}

function createLatencyHistogram(http: FastifyInstance): Histogram {
  const histogram = new Histogram({
    name: "http_request_duration_seconds",
    help: "Time from a request's headers to the end of its response",
    registers: [],
    labelNames: ["method", "route", "status"],
  });
  http.addHook("onResponse", async (request, reply) => {
    const labels = { method: request.method, route: getRoutePattern(request), status: reply.statusCode };
    histogram.observe(labels, reply.elapsedTime / SECOND_MS);
  });
  return histogram;
}

function createSweepLagGauge(context: Context): Gauge {
  return new Gauge({
    name: "sweep_lag_seconds",
    help: "How long the oldest due row has waited for due work",
    registers: [],
    labelNames: ["table"],
    async collect(): Promise<void> {
      for (const table of dueTables) {
        const oldestTime = sql`select min(attention_at) from ${sql.table(table)}`;
        this.set({ table }, await measureAgeSeconds(context, oldestTime));
      }
    },
  });
}

function createPendingPaymentGauge(context: Context): Gauge {
  return new Gauge({
    name: "oldest_pending_payment_age_seconds",
    help: "The age of the oldest repayment that has no result from the provider",
    registers: [],
    async collect(): Promise<void> {
      const oldestTime = sql`select min(created_at) from repayments where status = 'pending'`;
      this.set(await measureAgeSeconds(context, oldestTime));
    },
  });
}

/** Zero if `timeQuery` gives null or a time in the future. */
async function measureAgeSeconds({ db, clock }: Context, timeQuery: RawBuilder<unknown>): Promise<number> {
  const { time } = await db
    .selectNoFrom(sql<Date | null>`(${timeQuery})`.as("time"))
    .executeTakeFirstOrThrow();
  return time ? Math.max(0, clock.now().getTime() - time.getTime()) / SECOND_MS : 0;
}
