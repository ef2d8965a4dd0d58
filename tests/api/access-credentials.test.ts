import { subscribe } from "node:diagnostics_channel";
import { HOUR_MS } from "@lending/core/day.ts";
import { signAccessToken, verifyAccessToken } from "@lending/server/features/auth/tokens.ts";
import { expect, test } from "vitest";
import { startApiWalk } from "../support/api-walk.ts";
import { signIn } from "../support/customers.ts";
import { openSocket } from "../support/live.ts";
import { sendRequest } from "../support/openapi.ts";
import { createStore } from "../support/stores.ts";

const registeredRoutes = [];
subscribe("fastify.initialization", ({ fastify }) => {
  fastify.addHook("onRoute", ({ method, url }) => registeredRoutes.push({ method, url }));
});

const { world, owner, examples } = await startApiWalk();
const operationKeys = new Set(examples.map(({ operation }) => operation.key));
const accessToken = owner.customer.getAccessToken();
const invalidCredentials = Object.entries({
  ...(await createInvalidTokens()),
  ...(await createInvalidKeys()),
});

async function createInvalidTokens() {
  const { clock, config } = world.server.context;
  const principal = verifyAccessToken({ clock, config }, accessToken);
  const earlierClock = { now: () => new Date(clock.now().getTime() - HOUR_MS) };
  const otherConfig = { ...config, tokenSecret: "another-secret-of-32-or-more-characters" };
  const [header, payload] = accessToken.split(".");
  const signedOutSession = await signIn(world, owner.customer.phone);
  await world.api.post("/auth/sign-out", { refreshToken: signedOutSession.refreshToken });
  const deletedCustomer = await signIn(world);
  await deletedCustomer.api.delete("/me");
  return {
    "an empty token": "",
    "an expired token": signAccessToken({ clock: earlierClock, config }, principal),
    "a token signed with another secret": signAccessToken({ clock, config: otherConfig }, principal),
    "a token without its signature": `${header}.${payload}.`,
    'a token with the algorithm "none"': `${Buffer.from('{"alg":"none"}').toString("base64url")}.${payload}.`,
    "a refresh token": owner.customer.refreshToken,
    "a signed-out token": signedOutSession.accessToken,
    "a deleted customer's token": deletedCustomer.accessToken,
  };
}

async function createInvalidKeys() {
  const store = await createStore(world);
  await world.runSql("select ops.issue_store_key($1)", [store.id]);
  return { "an unknown store key": `store_${"0".repeat(64)}`, "a replaced store key": store.key };
}

/** The titles of the examples with one of `authSchemes` that answer anything but 401 to `credential`. */
async function findAcceptingRoutes(authSchemes: string[], credential?: string) {
  const headers = credential === undefined ? {} : { authorization: `Bearer ${credential}` };
  const guardedExamples = examples.filter(({ operation }) => authSchemes.includes(operation.auth));
  expect(guardedExamples).not.toEqual([]);
  const titles = [];
  for (const { title, operation, request } of guardedExamples) {
    if ((await sendRequest(world.api, operation, request, headers)).status !== 401) titles.push(title);
  }
  return titles;
}

test("the OpenAPI document lists every route of the product but the socket", () => {
  const undocumentedKeys = registeredRoutes
    .filter(({ method, url }) => !["HEAD", "OPTIONS"].includes(method) && !/^\/dev\b/.test(url))
    .map(({ method, url }) => `${method} ${url.replace(/:(\w+)/g, "{$1}")}`)
    .filter((key) => !operationKeys.has(key));
  expect(undocumentedKeys).toEqual(["GET /live"]);
});

test("only these routes need no credential", () => {
  const publicExamples = examples.filter(({ operation }) => !["customer", "store"].includes(operation.auth));
  expect(publicExamples.map(({ title }) => title).toSorted()).toEqual([
    "GET /addresses/cities/{code}/barangays",
    "GET /addresses/regions",
    "GET /addresses/regions/{code}/cities",
    "GET /health",
    "GET /openapi.json",
    "GET /pay/{id}",
    "POST /auth/refresh",
    "POST /auth/request-otp",
    "POST /auth/sign-out",
    "POST /auth/verify-otp",
    "POST /webhooks/payments",
  ]);
});

test("every other route refuses a request with no credential", async () => {
  expect(await findAcceptingRoutes(["customer", "store"])).toEqual([]);
});

test.each(invalidCredentials)("every other route refuses %s", async (_name, credential) => {
  expect(await findAcceptingRoutes(["customer", "store"], credential)).toEqual([]);
});

test("every customer route refuses a store's key", async () => {
  expect(await findAcceptingRoutes(["customer"], owner.store.key)).toEqual([]);
});

test("every store route refuses a customer's token", async () => {
  expect(await findAcceptingRoutes(["store"], accessToken)).toEqual([]);
});

test.each([...invalidCredentials, ["a store's key", owner.store.key]])(
  "the socket refuses %s",
  async (_name, token) => {
    const live = await openSocket(world);
    live.socket.send(JSON.stringify({ token }));
    expect(await live.closed).toBe(4401);
    expect(live.messages).toEqual([]);
  },
);

test("the token from which the invalid ones are derived is accepted", async () => {
  const user = await world.api.get("/me", undefined, { authorization: `Bearer ${accessToken}` });
  expect(user.id).toBe(owner.customer.id);
});
