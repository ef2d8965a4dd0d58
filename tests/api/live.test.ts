import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { MINUTE_MS, SECOND_MS } from "@lending/core/day.ts";
import { publishLiveEvents } from "@lending/server/db/live-events.ts";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { signIn, submitKyc } from "../support/customers.ts";
import { connectLive, openSocket } from "../support/live.ts";
import { startSecondServer } from "../support/second-server.ts";
import { createTestWorld } from "../support/test-world.ts";

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

// Heartbeats run only when a test triggers one, so that they cannot mask a missed event.
beforeEach(() => void vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] }));
afterEach(() => void vi.useRealTimers());

function disconnectListener(world) {
  return world.runSql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen "live"'`);
}

function triggerHeartbeat() {
  vi.advanceTimersByTime(30 * SECOND_MS);
}

/** Resolves once the server has read everything that the client sent before. */
async function waitForRoundTrip({ socket }) {
  socket.ping();
  await once(socket, "pong");
}

test("a socket hears of a change made through another server", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  const live = await connectLive(await startSecondServer(world), customer);
  await submitKyc(customer);
  await live.waitForMessage({ type: "kyc" });
  expect(live.messages).toEqual([{ type: "ready" }, { type: "kyc", id: customer.id, status: "pending" }]);
});

test("a socket hears of the operator's decision", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  await submitKyc(customer);
  const live = await connectLive(world, customer);
  await world.runSql("select ops.verify_kyc($1)", [customer.id]);
  expect(await live.waitForMessage({ status: "verified" })).toMatchObject({ type: "kyc" });
});

test("a socket hears nothing about another customer", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  const live = await connectLive(world, customer);
  await submitKyc(await signIn(world));
  await submitKyc(customer);
  expect(await live.waitForMessage({ type: "kyc" })).toMatchObject({ id: customer.id });
});

test.each([
  ["text that is not JSON", "hello", 4400],
  ["JSON without a token", "null", 4400],
  ["an invalid token", '{"token":"a.b.c"}', 4401],
  ["an oversized message", "x".repeat(1025), MESSAGE_TOO_BIG],
])("%s closes the socket", async (_name, message, expectedCode) => {
  const live = await openSocket(await createTestWorld());
  live.socket.send(message);
  expect(await live.closed).toBe(expectedCode);
  expect(live.messages).toEqual([]);
});

test("an expired token closes the socket", async () => {
  const world = await createTestWorld();
  const { accessToken } = await signIn(world);
  await world.advanceClock(16 * MINUTE_MS);
  const live = await openSocket(world);
  live.socket.send(JSON.stringify({ token: accessToken }));
  expect(await live.closed).toBe(4401);
});

test("a second message closes the socket", async () => {
  const world = await createTestWorld();
  const live = await connectLive(world, await signIn(world));
  live.socket.send("{}");
  expect(await live.closed).toBe(4400);
});

test("a socket that sends no token is closed after 10 seconds", async () => {
  const world = await createTestWorld();
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldClearNativeTimers: true });
  const live = await openSocket(world);
  vi.advanceTimersByTime(10 * SECOND_MS);
  expect(await live.closed).toBe(4408);
});

test("an eleventh socket closes the customer's oldest", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  const oldest = await connectLive(world, customer);
  const newer = await Promise.all(Array.from({ length: 10 }, () => connectLive(world, customer)));
  expect(await oldest.closed).toBe(4429);
  await Promise.all(newer.map(waitForRoundTrip));
});

test("sign-out through another server closes the socket", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  const live = await connectLive(await startSecondServer(world), customer);
  await world.api.post("/auth/sign-out", { refreshToken: customer.refreshToken });
  expect(await live.closed).toBe(4401);
});

test("signing out other phones closes only their sockets", async () => {
  const world = await createTestWorld();
  const lostPhone = await signIn(world);
  const newPhone = await signIn(world, lostPhone.phone);
  const lostPhoneLive = await connectLive(world, lostPhone);
  const newPhoneLive = await connectLive(world, newPhone);
  await newPhone.api.post("/auth/sign-out-others");
  expect(await lostPhoneLive.closed).toBe(4401);
  await submitKyc(newPhone);
  expect(await newPhoneLive.waitForMessage({ type: "kyc" })).toMatchObject({ status: "pending" });
});

test("a sign-in that ended while LISTEN was disconnected closes its socket", async () => {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  const live = await connectLive(world, await signIn(world));
  await world.runSql("delete from sessions");
  await disconnectListener(world);
  expect(await live.closed).toBe(4401);
});

test("`ready` is repeated after LISTEN reconnects", async () => {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  const live = await connectLive(world, await signIn(world));
  await Promise.all([once(live.socket, "message"), disconnectListener(world)]);
  expect(live.messages).toEqual([{ type: "ready" }, { type: "ready" }]);
});

test("a heartbeat closes a socket whose sign-in ended unannounced", async () => {
  const world = await createTestWorld();
  const live = await connectLive(world, await signIn(world));
  await world.runSql("delete from sessions");
  triggerHeartbeat();
  expect(await live.closed).toBe(4401);
});

test("a socket that answers no heartbeat is terminated", async () => {
  const world = await createTestWorld();
  const live = await connectLive(world, await signIn(world), { autoPong: false });
  triggerHeartbeat();
  await once(live.socket, "ping");
  triggerHeartbeat();
  expect(await live.closed).toBe(ABNORMAL_CLOSURE);
});

test("a socket that answers heartbeats stays open", async () => {
  const world = await createTestWorld();
  const live = await connectLive(world, await signIn(world));
  for (let count = 0; count < 3; count += 1) {
    triggerHeartbeat();
    await once(live.socket, "ping");
    await waitForRoundTrip(live);
  }
  expect(live.socket.readyState).toBe(live.socket.OPEN);
});

test("a socket that never reads is terminated once its buffers are full", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  const live = await connectLive(world, customer);
  live.socket.pause();
  const { clients } = world.server.http.websocketServer;
  // The ids differ, because PostgreSQL delivers identical payloads only once.
  const events = Array.from({ length: 10_000 }, () => ({
    userId: customer.id,
    type: "repayment" as const,
    id: randomUUID(),
    status: "pending",
  }));
  for (let batchCount = 0; batchCount < 100 && clients.size > 0; batchCount += 1) {
    await publishLiveEvents(world.db, events);
  }
  expect(clients.size).toBe(0);
  live.socket.terminate();
});

test("a malformed NOTIFY payload is ignored", async () => {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  const customer = await signIn(world);
  const live = await connectLive(world, customer);
  await world.runSql("notify live, 'not JSON'");
  await submitKyc(customer);
  expect(await live.waitForMessage({ type: "kyc" })).toMatchObject({ status: "pending" });
});
