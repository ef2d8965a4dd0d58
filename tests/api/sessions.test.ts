import { DAY_MS, MINUTE_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { createLineHolder } from "../support/credit-line.ts";
import { signIn } from "../support/customers.ts";
import { startSecondServer } from "../support/second-server.ts";
import { PHONE } from "../support/sign-in.ts";
import { createTestWorld } from "../support/test-world.ts";

async function getAccessStatus(server, { accessToken }) {
  return (await server.api.send("GET", "/me", undefined, { authorization: `Bearer ${accessToken}` })).status;
}

async function refreshTokens(world, { refreshToken }) {
  return (await world.api.send("POST", "/auth/refresh", { refreshToken })).body;
}

function decodePayload(token: string) {
  return JSON.parse(Buffer.from(token.split(".")[1], "base64url").toString());
}

test("the access token's subject is the user id", async () => {
  const { accessToken, user } = await signIn(await createTestWorld());
  expect(decodePayload(accessToken).sub).toBe(user.id);
});

test("an access token lasts 15 minutes", async () => {
  const world = await createTestWorld();
  const session = await signIn(world);
  await world.advanceClock(14 * MINUTE_MS);
  expect(await getAccessStatus(world, session)).toBe(200);
  await world.advanceClock(1.5 * MINUTE_MS);
  expect(await getAccessStatus(world, session)).toBe(401);
});

test("a refresh replaces an expired access token", async () => {
  const world = await createTestWorld();
  const session = await signIn(world);
  await world.advanceClock(DAY_MS);
  expect(await getAccessStatus(world, await refreshTokens(world, session))).toBe(200);
});

test("a token with another token's signature is refused", async () => {
  const world = await createTestWorld();
  const [header, payload] = (await signIn(world)).accessToken.split(".");
  const signature = (await signIn(world)).accessToken.split(".")[2];
  expect(await getAccessStatus(world, { accessToken: `${header}.${payload}.${signature}` })).toBe(401);
});

test("the two kinds of token are not interchangeable", async () => {
  const world = await createTestWorld();
  const { accessToken, refreshToken } = await signIn(world);
  expect(await getAccessStatus(world, { accessToken: refreshToken })).toBe(401);
  expect(await refreshTokens(world, { refreshToken: accessToken })).toMatchObject({ status: 401 });
});

test("a retry after a lost reply gets the same new refresh token", async () => {
  const world = await createTestWorld();
  const session = await signIn(world);
  const lostReply = await refreshTokens(world, session);
  await world.advanceClock(DAY_MS);
  const retriedReply = await refreshTokens(world, session);
  expect(retriedReply.refreshToken).not.toBe(session.refreshToken);
  expect(retriedReply).toEqual({ refreshToken: lostReply.refreshToken, accessToken: expect.any(String) });
});

test("six simultaneous refreshes all succeed", async () => {
  const world = await createTestWorld();
  const session = await signIn(world);
  const replies = await Promise.all(Array.from({ length: 6 }, () => refreshTokens(world, session)));
  for (const tokens of replies) expect(await getAccessStatus(world, tokens)).toBe(200);
});

test("reuse of a refresh token after its successor was used ends that sign-in alone", async () => {
  const world = await createTestWorld();
  const otherSession = await signIn(world, PHONE);
  const firstTokens = await signIn(world, PHONE);
  const newestTokens = await refreshTokens(world, await refreshTokens(world, firstTokens));
  expect(await refreshTokens(world, firstTokens)).toMatchObject({ status: 401 });
  expect(await refreshTokens(world, newestTokens)).toMatchObject({ status: 401 });
  expect(await getAccessStatus(world, newestTokens)).toBe(401);
  expect(await getAccessStatus(world, otherSession)).toBe(200);
});

test("a refresh token lapses after 90 idle days", async () => {
  const world = await createTestWorld();
  const session = await signIn(world);
  await world.advanceClock(90 * DAY_MS);
  expect(await refreshTokens(world, session)).toMatchObject({ status: 401 });
});

test("each refresh restarts the 90 days", async () => {
  const world = await createTestWorld();
  const session = await signIn(world);
  await world.advanceClock(89 * DAY_MS);
  const tokens = await refreshTokens(world, session);
  await world.advanceClock(89 * DAY_MS);
  expect(await refreshTokens(world, tokens)).toHaveProperty("accessToken");
});

test("sign-out ends both tokens at once, on every server", async () => {
  const world = await createTestWorld();
  const secondServer = await startSecondServer(world);
  const session = await signIn(world);
  expect(await getAccessStatus(secondServer, session)).toBe(200);
  await world.api.post("/auth/sign-out", { refreshToken: session.refreshToken });
  expect(await getAccessStatus(secondServer, session)).toBe(401);
  expect(await refreshTokens(secondServer, session)).toMatchObject({ status: 401 });
});

test("sign-out is safe to repeat", async () => {
  const world = await createTestWorld();
  const { refreshToken } = await signIn(world);
  await world.api.post("/auth/sign-out", { refreshToken });
  expect((await world.api.send("POST", "/auth/sign-out", { refreshToken })).status).toBe(204);
});

test("signing out other phones keeps this phone and other customers signed in", async () => {
  const world = await createTestWorld();
  const otherCustomer = await signIn(world);
  const lostPhone = await signIn(world, PHONE);
  const newPhone = await signIn(world, PHONE);
  await newPhone.api.post("/auth/sign-out-others");
  expect(await getAccessStatus(world, lostPhone)).toBe(401);
  expect(await getAccessStatus(world, newPhone)).toBe(200);
  expect(await getAccessStatus(world, otherCustomer)).toBe(200);
});

test("a sign-in while another is live is told in the feed", async () => {
  const world = await createTestWorld();
  const firstPhone = await signIn(world, PHONE);
  await signIn(world, PHONE);
  expect((await firstPhone.api.get("/notifications")).items).toMatchObject([{ type: "new_sign_in" }]);
});

test("a sign-in after the last one lapsed is not told in the feed", async () => {
  const world = await createTestWorld();
  await signIn(world, PHONE);
  await world.advanceClock(90 * DAY_MS);
  const customer = await signIn(world, PHONE);
  expect((await customer.api.get("/notifications")).items).toEqual([]);
});

test("signing out other phones voids a live credit code", async () => {
  const { customer, store, createCode } = await createLineHolder(await createTestWorld());
  const { code } = await createCode(fromPesos(500));
  await customer.api.post("/auth/sign-out-others");
  expect((await store.api.send("POST", "/pos/lookups", { code })).body).toMatchObject({
    code: "purchase_code_void",
  });
});
