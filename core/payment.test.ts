import { expect, test } from "vitest";
import { checkPaymentAmount, getEffectiveTime } from "./payment.ts";

test("a payment of ₱100 is accepted", () => {
  expect(checkPaymentAmount(10_000, 50_000, [])).toBeUndefined();
});

test("a payment under ₱100 is refused", () => {
  expect(checkPaymentAmount(9_999, 50_000, [])).toEqual({ code: "payment_below_minimum", minimum: 10_000 });
});

test("an exact remainder under ₱100 is accepted", () => {
  expect(checkPaymentAmount(2_000, 50_000, [2_000])).toBeUndefined();
});

test("a payoff under ₱100 is accepted", () => {
  expect(checkPaymentAmount(2_000, 2_000, [])).toBeUndefined();
});

test("a payment over the payoff is refused", () => {
  expect(checkPaymentAmount(50_001, 50_000, [])).toEqual({ code: "payment_over_payoff", payoff: 50_000 });
});

const startedAt = new Date("2027-02-15T23:58:00+08:00");

test("a payment completed within the hour counts from its start", () => {
  expect(getEffectiveTime(startedAt, new Date("2027-02-16T00:58:00+08:00"))).toEqual(startedAt);
});

test("a payment completed after the hour counts from its completion", () => {
  const paidAt = new Date("2027-02-16T00:58:01+08:00");
  expect(getEffectiveTime(startedAt, paidAt)).toEqual(paidAt);
});
