import { gzipSync } from "node:zlib";
import { afterAll, afterEach, expect, test } from "vitest";
import { announceBody } from "../support/announce-body.ts";
import { createApiClient } from "../support/api-client.ts";
import { createClientFor, startApiWalk } from "../support/api-walk.ts";
import { createImage, signIn } from "../support/customers.ts";
import { readDatabaseContents } from "../support/database-contents.ts";
import { generateFieldValues } from "../support/field-values.ts";
import { createOversizedJpeg, createOversizedPng } from "../support/images.ts";
import { buildUrl, getFieldValue, listFields, replaceFieldValue, sendRequest } from "../support/openapi.ts";
import { startDevServerProcess } from "../support/server-process.ts";

const { world, owner, examples } = await startApiWalk();
const newCustomer = await signIn(world);
const server = await startDevServerProcess(world.config, {
  NODE_OPTIONS: `--max-old-space-size=256 --import=${new URL("../support/memory-cap.ts", import.meta.url).href}`,
  MEMORY_CAP_MB: "512",
});
afterAll(() => server.stop());

const initialContents = await readDatabaseContents(world);

// Every test also asserts that nothing was logged, the process is alive and no row changed.
afterEach(async () => {
  expect(server.getOutput()).toBe("");
  expect(await server.api.get("/health")).toEqual({ status: "ok" });
  expect(await readDatabaseContents(world)).toEqual(initialContents);
});

const fieldCases = examples
  .flatMap((example) =>
    listFields(example.operation, example.request).map((field) => [
      `${field.name} of ${example.title}`,
      { ...example, field, ...generateFieldValues(field, getFieldValue(example.request, field)) },
    ]),
  )
  // The payment page reads only whether `returned` is present.
  .filter(([, { field }]) => field.name !== "returned");

function listOperationCases(isIncluded) {
  return examples.filter(({ operation }) => isIncluded(operation)).map((example) => [example.title, example]);
}

async function expectFieldRefused({ operation, request, field }, values) {
  const api = createClientFor(server, owner, operation);
  expect(values).not.toEqual([]);
  for (const value of values) {
    const { body } = await sendRequest(api, operation, replaceFieldValue(request, field, value));
    expect.soft(body, JSON.stringify(value).slice(0, 80)).toMatchObject({
      status: 400,
      code: "invalid_request",
      errors: expect.arrayContaining([
        expect.objectContaining({ field: expect.stringMatching(`^${field.name}\\b`) }),
      ]),
    });
  }
}

async function sendRawBody({ operation, request }, body, headers = {}) {
  const api = createClientFor(server, owner, operation);
  const response = await api.send(operation.method, buildUrl(operation, request), Buffer.from(body), {
    "content-type": "application/json",
    ...headers,
  });
  return response.body;
}

test.each(fieldCases)("an invalid %s is refused by name", async (_title, fieldCase) => {
  await expectFieldRefused(fieldCase, [...fieldCase.invalidValues, "a\0b"]);
});

test.each(fieldCases.filter(([, { field }]) => field.name === "cursor"))(
  "a broken %s is refused by name",
  async (_title, fieldCase) => {
    const { id } = owner.activeLoan;
    await expectFieldRefused(fieldCase, [
      "1",
      "1_",
      `_${id}`,
      `-1_${id}`,
      `${"9".repeat(20)}_${id}`,
      `1_${id}'`,
    ]);
  },
);

const jsonBodyCases = listOperationCases(({ bodyVariants }) => bodyVariants.length > 0);

test.each(jsonBodyCases)("%s refuses a body that is not a JSON object", async (_title, example) => {
  const texts = [
    "",
    "{",
    '{"a":1,}',
    "{'a':1}",
    "null",
    "1e999",
    '"text"',
    "[]",
    "\0",
    '{"__proto__":{"a":1}}',
  ];
  for (const body of [...texts, "[".repeat(8000) + "]".repeat(8000), Buffer.from("fffe00c0", "hex")]) {
    expect(await sendRawBody(example, body)).toMatchObject({ status: 400, errors: [{ field: "body" }] });
  }
});

test.each(jsonBodyCases)("%s refuses a body of another content type", async (_title, example) => {
  const problem = await sendRawBody(example, "<a/>", { "content-type": "application/xml" });
  expect(problem).toMatchObject({ status: 415, errors: [{ field: "body" }] });
});

test.each(jsonBodyCases)("%s does not decompress a body", async (_title, example) => {
  const body = gzipSync(JSON.stringify(example.request.body));
  expect(await sendRawBody(example, body, { "content-encoding": "gzip" })).toMatchObject({ status: 400 });
});

test.each([...jsonBodyCases, ...listOperationCases(({ maxBodyBytes }) => maxBodyBytes)])(
  "%s refuses a body one byte over its limit, without reading it",
  async (_title, { operation, request }) => {
    const { auth, method, maxBodyBytes = 16 * 1024 } = operation;
    const credential = auth === "store" ? owner.store.key : owner.customer.getAccessToken();
    const problem = await announceBody(
      server.url + buildUrl(operation, request),
      method,
      credential,
      maxBodyBytes + 1,
    );
    expect(problem).toMatchObject({ status: 413, code: "request_too_large" });
  },
);

test.each(listOperationCases(({ isIdempotent }) => isIdempotent))(
  "%s refuses an invalid Idempotency-Key by name",
  async (_title, { operation, request }) => {
    const api = createClientFor(server, owner, operation);
    for (const key of ["", "k".repeat(129), "ñ"]) {
      const { body } = await sendRequest(api, operation, request, { "idempotency-key": key });
      expect(body).toMatchObject({ status: 400, errors: [{ field: "idempotency-key" }] });
    }
  },
);

test("a path that does not decode is refused", async () => {
  expect((await server.api.send("GET", "/pay/%E0%A4%A")).body).toMatchObject({
    status: 400,
    errors: [{ field: "url" }],
  });
});

test.each(["", "{", "{}", "\0", "[".repeat(200_000)])("an unsigned webhook is refused (%#)", async (body) => {
  expect((await server.api.send("POST", "/webhooks/payments", Buffer.from(body))).status).toBe(401);
});

test.each([
  ["an empty body", Buffer.alloc(0), "photo_unreadable"],
  ["a PDF", Buffer.from("%PDF-1.7"), "photo_unreadable"],
  [
    "an enormous SVG",
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="30000" height="30000"/>'),
    "photo_unreadable",
  ],
  ["8 MB of JPEG signatures", Buffer.alloc(8 * 1024 * 1024, "ffd8ff", "hex"), "photo_unreadable"],
  ["a PNG that claims 2 billion pixels a side", await createOversizedPng(2_000_000_000), "photo_unreadable"],
  ["a PNG that claims 60,000 pixels a side", await createOversizedPng(60_000), "photo_too_large"],
  ["a JPEG that claims 60,000 pixels a side", await createOversizedJpeg(60_000), "photo_too_large"],
  ["a PNG of 8 million by 2 pixels", await createImage(8_000_000, 2).png().toBuffer(), "photo_too_large"],
])("%s is refused as a photo", async (_name, body, expectedCode) => {
  const api = createApiClient(server.url, newCustomer.getAccessToken);
  for (const path of ["/kyc/photos/id", "/kyc/photos/selfie"]) {
    expect((await api.send("PUT", path, body)).body).toMatchObject({ status: 422, code: expectedCode });
  }
});
