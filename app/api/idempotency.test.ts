import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { ApiError, NetworkError } from "./errors.ts";
import { addIdempotencyKeys } from "./idempotency.ts";

function createPayer() {
  const server = vi.fn().mockResolvedValue({});
  const sendRequest = addIdempotencyKeys(server, randomUUID);
  return {
    loseNextResponse: () => server.mockRejectedValueOnce(new NetworkError()),
    refuseNextRequest: (code) => server.mockRejectedValueOnce(new ApiError(503, { code })),
    startPayment: (amount) => Promise.allSettled([sendRequest("POST /repayments", { body: { amount } })]),
    countKeys: () => new Set(server.mock.calls.map(([, input]) => input.idempotencyKey)).size,
  };
}

test("a retry after a lost response reuses the key", async () => {
  const { loseNextResponse, startPayment, countKeys } = createPayer();
  loseNextResponse();
  await startPayment(100);
  await startPayment(100);
  expect(countKeys()).toBe(1);
});

test("a double tap uses one key", async () => {
  const { startPayment, countKeys } = createPayer();
  await Promise.all([startPayment(100), startPayment(100)]);
  expect(countKeys()).toBe(1);
});

test("changed input gets a new key", async () => {
  const { loseNextResponse, startPayment, countKeys } = createPayer();
  loseNextResponse();
  await startPayment(100);
  await startPayment(200);
  expect(countKeys()).toBe(2);
});

test("the same input after a success is a new submission", async () => {
  const { startPayment, countKeys } = createPayer();
  await startPayment(100);
  await startPayment(100);
  expect(countKeys()).toBe(2);
});

test("a retry after the payment provider was unavailable gets a new key", async () => {
  const { refuseNextRequest, startPayment, countKeys } = createPayer();
  refuseNextRequest("payment_provider_unavailable");
  await startPayment(100);
  await startPayment(100);
  expect(countKeys()).toBe(2);
});

test("a retry after any other server error reuses the key", async () => {
  const { refuseNextRequest, startPayment, countKeys } = createPayer();
  refuseNextRequest("service_unavailable");
  await startPayment(100);
  await startPayment(100);
  expect(countKeys()).toBe(1);
});
