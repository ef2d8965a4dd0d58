import { once } from "node:events";
import { afterAll, expect, test } from "vitest";
import { WebSocket } from "ws";
import { createApiClient } from "../support/api-client.ts";
import { createClientFor } from "../support/api-walk.ts";
import { PROFILE } from "../support/customers.ts";
import { PAYOUT_DESTINATION } from "../support/deposits.ts";
import { listExamples } from "../support/example-requests.ts";
import { connectLive } from "../support/live.ts";
import { sendRequest } from "../support/openapi.ts";
import { createPortfolio } from "../support/portfolio.ts";
import { startDevServerProcess } from "../support/server-process.ts";
import { listSms } from "../support/sign-in.ts";
import { startWorld } from "../support/world.ts";

const world = await startWorld();
afterAll(world.close);
const server = await startDevServerProcess(world.config, { LOG_LEVEL: "debug" });
afterAll(() => server.stop());

const owner = await createPortfolio({
  ...world,
  url: server.url,
  api: server.api,
  advanceClock: advanceBothClocks,
});
const examples = await listExamples(server.api, owner);
await sendMalformedRequests();
await sendExamplesWhileWritesFail();
await sendExamples();
const { output } = await server.stop();
const logLines = output
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

async function advanceBothClocks(durationMs) {
  await server.api.post("/dev/clock", await world.advanceClock(durationMs));
}

/** Omits sign-out, after which every other request would be a 401. */
async function sendExamples() {
  for (const { operation, request } of examples.filter(({ title }) => title !== "POST /auth/sign-out")) {
    await sendRequest(createClientFor(server, owner, operation), operation, request);
  }
}

/** PostgreSQL's errors can quote a row. These quote the whole of it, in both the message and the detail. */
async function sendExamplesWhileWritesFail() {
  await world.runSql(`create function fail_with_row() returns trigger language plpgsql as $$
    begin raise exception '%', new using detail = new::text; end $$`);
  for (const table of ["users", "purchase_codes", "payouts"]) {
    await world.runSql(
      `create trigger fail before insert or update on ${table} for each row execute function fail_with_row()`,
    );
  }
  await sendExamples();
  await world.runSql("drop function fail_with_row cascade");
}

async function sendMalformedRequests() {
  const { customer } = owner;
  const text = `${customer.phone}-${customer.refreshToken}`;
  await customer.api.send("GET", `/${text}`);
  await customer.api.send("GET", `/loans/%E0${text}`);
  await customer.api.send("GET", `/stores?q=${text}`);
  await customer.api.send("PATCH", "/me", { [text]: text });
  await customer.api.send("PATCH", "/me", Buffer.from(text), { "content-type": "application/json" });
  await createApiClient(server.url, () => text).send("GET", "/me", undefined, { "x-request-id": text });
  await server.api.send("POST", "/webhooks/payments", Buffer.from(text));

  await once(new WebSocket(`${server.url}/pay/${owner.pendingRepayment.id}?${text}`), "close");
  const live = await connectLive(server, customer);
  live.socket.send(text.repeat(10));
  await live.closed;
}

test("the log has a line for every route", () => {
  const loggedKeys = logLines.map(
    ({ method, route = "" }) => `${method} ${route.replace(/:(\w+)/g, "{$1}")}`,
  );
  const missingExamples = examples.filter(({ operation }) => !loggedKeys.includes(operation.key));
  expect(missingExamples.map(({ title }) => title)).toEqual(["POST /auth/sign-out"]);
});

test("the log has the database's errors", () => {
  expect(logLines).toContainEqual(
    expect.objectContaining({ level: "error", err: expect.objectContaining({ type: "DatabaseError" }) }),
  );
});

test.each([
  ["the phone number", owner.customer.phone.slice(3)],
  ["the name of the customer, the store or the bank", "Halimbawa"],
  ["the birth date", PROFILE.birthDate],
  ["the street", PROFILE.street],
  ["the account number", PAYOUT_DESTINATION.accountNumber],
  ["the header that every token starts with", owner.customer.accessToken.split(".")[0]],
  ["the store's key", owner.store.key],
])("the log does not hold %s", (_name, text) => {
  expect(output).not.toContain(text);
});

test("the log holds no sign-in or purchase code", async () => {
  const signInCodes = (await listSms(world)).map(({ text }) => /\d{6}/.exec(text)[0]);
  const purchaseCodes = (await world.runSql("select code from purchase_codes")).map(({ code }) => code);
  expect(output).not.toMatch(new RegExp(`\\b(${[...signInCodes, ...purchaseCodes].join("|")})\\b`));
});
