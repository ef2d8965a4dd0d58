import * as fc from "fast-check";
import { expect, test } from "vitest";
import { sumAmounts } from "../money.ts";
import { formatPercent, fromScaledRate } from "../rate.ts";
import { explainMonthlyPayment } from "./explanations.ts";
import { computeTotalCost, quoteLoan } from "./quote.ts";
import { addDueDates, getRowAmount } from "./schedule.ts";
import { MOTO_TERMS, PRODUCT_TERMS } from "./test-fixtures.ts";

test("₱6,000 at 1% over 12 months is ₱560.00 a month, where floats give ₱560.01", () => {
  expect(quoteLoan({ ...PRODUCT_TERMS, principal: 6_000_00, termMonths: 12 }).monthlyPayment).toBe(560_00);
});

test("₱60,000 at 0% over 12 months is ₱5,000.00 a month at an EIR of zero", () => {
  const quote = quoteLoan({ type: "product", principal: 60_000_00, monthlyRate: "0", termMonths: 12 });
  expect(quote).toMatchObject({
    monthlyPayment: 5_000_00,
    totalInterest: 0,
    monthlyEir: "0",
    annualEir: "0",
  });
});

test("a product loan's last payment is smaller, so that rounding up costs nothing", () => {
  const quote = quoteLoan({ type: "product", principal: 10_000_00, monthlyRate: "0", termMonths: 3 });
  expect(quote.schedule.map(getRowAmount)).toEqual([3_333_34, 3_333_34, 3_333_32]);
});

test("a product loan's interest is added on to the principal", () => {
  expect(quoteLoan(PRODUCT_TERMS)).toMatchObject({
    monthlyPayment: 2_120_00,
    lastPayment: 2_120_00,
    totalInterest: 720_00,
    totalPayable: 12_720_00,
  });
});

test("a product loan's installments are split by the EIR on the declining balance", () => {
  const interests = quoteLoan(PRODUCT_TERMS).schedule.map((row) => row.interest);
  expect(interests).toEqual([202_88, 170_47, 137_51, 103_99, 69_90, 35_25]);
});

test("1% added on over 6 months is an EIR of 1.69% a month and 22.29% a year", () => {
  const { monthlyEir, annualEir } = quoteLoan(PRODUCT_TERMS);
  expect([formatPercent(monthlyEir), formatPercent(annualEir)]).toEqual(["1.69%", "22.29%"]);
});

test("a motorcycle loan's last payment takes what remains", () => {
  expect(quoteLoan(MOTO_TERMS)).toMatchObject({
    monthlyPayment: 3_253_72,
    lastPayment: 3_253_54,
    totalInterest: 27_133_74,
  });
});

test("a motorcycle loan works at 0%", () => {
  const quote = quoteLoan({ ...MOTO_TERMS, principal: 100_000_00, monthlyRate: "0", termMonths: 12 });
  expect(quote).toMatchObject({ monthlyPayment: 8_333_33, lastPayment: 8_333_37, totalInterest: 0 });
});

test("due dates count from the start date and clamp to the month's end", () => {
  const schedule = addDueDates(quoteLoan({ ...PRODUCT_TERMS, termMonths: 3 }).schedule, "2027-01-31");
  expect(schedule.map((row) => row.dueDate)).toEqual(["2027-02-28", "2027-03-31", "2027-04-30"]);
});

const OPTIONS = { seed: 1, numRuns: 500 };
const monthlyRate = fc.bigInt({ min: 0n, max: 60_000_000_000n }).map(fromScaledRate);
const termsArbitrary = fc.oneof(
  fc.record({
    type: fc.constant("product"),
    principal: fc.integer({ min: 1_000_00, max: 60_000_00 }),
    termMonths: fc.integer({ min: 3, max: 36 }),
    monthlyRate,
  }),
  fc.record({
    type: fc.constant("moto"),
    principal: fc.integer({ min: 1_000_00, max: 1_000_000_000_00 }),
    termMonths: fc.integer({ min: 12, max: 36 }),
    monthlyRate,
  }),
);

test("a schedule repays exactly the principal", async () => {
  const property = fc.property(termsArbitrary, (terms) => {
    expect(sumAmounts(quoteLoan(terms).schedule.map((row) => row.principal))).toBe(terms.principal);
  });
  await fc.assert(property, OPTIONS);
});

test("every installment repays some principal, and none has negative interest", async () => {
  const property = fc.property(termsArbitrary, (terms) => {
    expect(quoteLoan(terms).schedule.filter((row) => row.principal <= 0 || row.interest < 0)).toEqual([]);
  });
  await fc.assert(property, OPTIONS);
});

test("the parts of a monthly payment's explanation add up", async () => {
  const property = fc.property(termsArbitrary, (terms) => {
    const parts = explainMonthlyPayment(terms);
    expect(parts.principal + parts.totalInterest).toBe(parts.totalPayable);
    expect(parts.monthlyPayment * parts.equalPaymentCount + parts.lastPayment).toBe(parts.totalPayable);
    expect(parts.firstMonth.principal + parts.firstMonth.interest).toBe(parts.monthlyPayment);
  });
  await fc.assert(property, OPTIONS);
});

test("the total cost includes the down payment", () => {
  expect(computeTotalCost(quoteLoan(MOTO_TERMS), 10_000_00)).toBe(127_133_74);
});
