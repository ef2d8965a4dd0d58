import { expect, test } from "vitest";
import { checkAgainstPlans, quotePlan } from "./product-plan.ts";
import { checkMotoRequest, checkProductRequest } from "./request.ts";

const MOTO_REQUEST = { amount: 100_000_00, downPayment: 10_000_00, termMonths: 36 };
const PRODUCT_REQUEST = {
  product: "product",
  amount: 20_000_00,
  downPayment: 2_000_00,
  termMonths: 18,
  monthlyRate: "0.01",
};
const PLAN = { termMonths: 18, downPaymentRate: "0.1", monthlyRate: "0.01" };

test("a motorcycle down payment under 10% is refused with the least that passes", () => {
  expect(checkMotoRequest({ ...MOTO_REQUEST, downPayment: 9_000_00 })).toEqual({
    code: "down_payment_below_minimum",
    minimum: 10_000_00,
    minimumRate: "0.1",
  });
});

test("₱5,000.20 down on ₱50,002 is exactly 10%", () => {
  expect(checkMotoRequest({ ...MOTO_REQUEST, amount: 50_002_00, downPayment: 5_000_20 })).toBeUndefined();
});

test("the least motorcycle down payment is rounded up", () => {
  expect(checkMotoRequest({ ...MOTO_REQUEST, amount: 100_000_01 })).toMatchObject({ minimum: 10_000_01 });
});

test.for([11, 37])("a motorcycle term of %i months is refused", (termMonths) => {
  expect(checkMotoRequest({ ...MOTO_REQUEST, termMonths })).toEqual({
    code: "term_out_of_range",
    minimumMonths: 12,
    maximumMonths: 36,
  });
});

test("a down payment that leaves under ₱1,000 is refused with the most that passes", () => {
  expect(checkMotoRequest({ ...MOTO_REQUEST, downPayment: 99_000_01 })).toEqual({
    code: "down_payment_over_maximum",
    maximum: 99_000_00,
    minimumFinanced: 1_000_00,
  });
});

test.for([1_000_00, 60_000_00])("a product loan may finance %i centavos", (amount) => {
  expect(checkProductRequest({ amount, downPayment: 0 }, "0")).toBeUndefined();
});

test("a product loan of ₱60,001 net of the down payment is refused", () => {
  expect(checkProductRequest({ amount: 70_001_00, downPayment: 10_000_00 }, "0.1")).toEqual({
    code: "financed_over_maximum",
    financed: 60_001_00,
    maximum: 60_000_00,
  });
});

test("a plan is quoted on the price less its down payment", () => {
  expect(quotePlan(PLAN, 20_000_00)).toMatchObject({
    request: PRODUCT_REQUEST,
    quote: { monthlyPayment: 1_180_00 },
  });
});

test("a chosen down payment brings a price within the limit", () => {
  expect(quotePlan(PLAN, 80_000_00, 20_000_00).request.downPayment).toBe(20_000_00);
});

test("a chosen down payment never lowers the plan's own", () => {
  expect(quotePlan(PLAN, 20_000_00, 500_00).request.downPayment).toBe(2_000_00);
});

test("a plan that the price rules out gives the reason", () => {
  expect(quotePlan(PLAN, 1_100_00)).toEqual({
    refusal: { code: "financed_below_minimum", financed: 990_00, minimum: 1_000_00 },
  });
});

test("a request may put down more than its plan asks", () => {
  expect(checkAgainstPlans({ ...PRODUCT_REQUEST, downPayment: 5_000_00 }, [PLAN])).toBeUndefined();
});

test("a request may not put down less than its plan asks", () => {
  expect(checkAgainstPlans({ ...PRODUCT_REQUEST, downPayment: 1_999_99 }, [PLAN])).toMatchObject({
    code: "down_payment_below_minimum",
    minimum: 2_000_00,
  });
});

test("a request passes if any plan with its term and rate allows it", () => {
  expect(checkAgainstPlans(PRODUCT_REQUEST, [{ ...PLAN, downPaymentRate: "0.3" }, PLAN])).toBeUndefined();
});

test("a withdrawn rate is refused with the rate of a plan that fits the down payment", () => {
  const plans = [
    { ...PLAN, downPaymentRate: "0.3", monthlyRate: "0" },
    { ...PLAN, monthlyRate: "0.02" },
  ];
  expect(checkAgainstPlans(PRODUCT_REQUEST, plans)).toEqual({ code: "rate_changed", offeredRate: "0.02" });
});

test("a term that no plan has is refused", () => {
  expect(checkAgainstPlans({ ...PRODUCT_REQUEST, termMonths: 9 }, [PLAN])).toEqual({
    code: "term_not_offered",
  });
});
