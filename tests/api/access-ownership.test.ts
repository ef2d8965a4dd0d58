import { randomUUID } from "node:crypto";
import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { createClientFor, startApiWalk } from "../support/api-walk.ts";
import { readDatabaseContents } from "../support/database-contents.ts";
import { getFieldValue, listFields, replaceFieldValue, sendRequest } from "../support/openapi.ts";
import { createPortfolio } from "../support/portfolio.ts";

/** Stores and raffles belong to no customer. */
const UNOWNED_ID_FIELDS = ["storeId", "raffleId", "cursor"];
const ID_PATTERN = /\w{8}-\w{4}-\w{4}-\w{4}-\w{12}/g;

const { world, owner, examples } = await startApiWalk();
// The stranger also holds every product, so that no 404 is caused by lacking one.
const stranger = await createPortfolio(world);

const guardedExamples = examples.filter(({ operation }) => operation.auth !== "none");
const ownedIdCases = guardedExamples.flatMap((example) =>
  listFields(example.operation, example.request)
    .filter(({ name, schema }) => isIdSchema(schema) && !UNOWNED_ID_FIELDS.includes(name))
    .map((field) => [`${field.name} of ${example.title}`, { ...example, field }]),
);

function isIdSchema(schema) {
  return schema.format === "uuid" || schema.anyOf?.some(isIdSchema);
}

test("every id that a route takes is set in its examples", () => {
  const unsetCases = ownedIdCases.filter(([, { request, field }]) => !getFieldValue(request, field));
  expect(unsetCases.map(([title]) => title)).toEqual([]);
});

test.each(ownedIdCases)("someone else's %s is answered like an unknown id", async (_title, example) => {
  const { operation, request, field } = example;
  const api = createClientFor(world, stranger, operation);
  const contentsBefore = await readDatabaseContents(world);
  const response = await sendRequest(api, operation, request);
  const unknownIdResponse = await sendRequest(
    api,
    operation,
    replaceFieldValue(request, field, randomUUID()),
  );
  expect(response.status).toBe(404);
  expect(response.body).toEqual(unknownIdResponse.body);
  expect(await readDatabaseContents(world)).toEqual(contentsBefore);
});

test("no route that takes no id returns the id of someone else's row", async () => {
  const ownerIds = await collectListedIds(owner);
  const strangerIds = await collectListedIds(stranger);
  const unownedRows = await world.runSql(
    "select id from ops.stores union all select id from ops.issuers union all select id from raffles",
  );
  expect(ownerIds).toContain(owner.activeLoan.id);
  expect(ownerIds.intersection(strangerIds)).toEqual(new Set(unownedRows.map(({ id }) => id)));
});

/** Every id in the responses of the GET routes that have no path parameter. */
async function collectListedIds(portfolio) {
  const bodies = [];
  for (const { operation } of guardedExamples) {
    if (operation.method !== "GET" || operation.path.includes("{")) continue;
    bodies.push(await createClientFor(world, portfolio, operation).get(operation.path));
  }
  return new Set(JSON.stringify(bodies).match(ID_PATTERN));
}

test("an idempotency key does not return someone else's result", async () => {
  const headers = { "idempotency-key": "same-key" };
  const body = { amount: fromPesos(100) };
  const ownerCode = await owner.customer.api.post("/credit-line/codes", body, headers);
  const strangerCode = await stranger.customer.api.post("/credit-line/codes", body, headers);
  expect(strangerCode.code).not.toBe(ownerCode.code);
});

// The control for the 404s above. It runs last, and its DELETEs last of all, because it changes the owner's rows.
const isDelete = ([, { operation }]) => operation.method === "DELETE";
test.each(ownedIdCases.toSorted((left, right) => isDelete(left) - isDelete(right)))(
  "the owner's own %s is accepted",
  async (_title, { operation, request }) => {
    const response = await sendRequest(createClientFor(world, owner, operation), operation, request);
    expect(response.status).toBeLessThan(300);
  },
);
