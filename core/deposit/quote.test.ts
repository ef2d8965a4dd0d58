import { expect, test } from "vitest";
import { fromPesos } from "../money.ts";
import { computeDepositInterest, quoteDeposit, quoteEarlyWithdrawal } from "./quote.ts";

const TERMS = { principal: fromPesos(10_000), termMonths: 12, annualRate: "0.05" };

test("₱10,000 at 5% nets 400.00 over 365 days", () => {
  expect(quoteDeposit(TERMS, "2027-01-15")).toMatchObject({
    maturesAt: "2028-01-15",
    dayCount: 365,
    grossInterest: 500_00,
    tax: 100_00,
    netInterest: 400_00,
    total: 10_400_00,
  });
});

test("₱10,000 at 5% nets 401.10 over a year with a leap day", () => {
  expect(quoteDeposit(TERMS, "2027-03-01")).toMatchObject({ dayCount: 366, netInterest: 401_10 });
});

test("six months from 2027-08-31 matures on 2028-02-29 and nets 199.45", () => {
  expect(quoteDeposit({ ...TERMS, termMonths: 6 }, "2027-08-31")).toMatchObject({
    maturesAt: "2028-02-29",
    netInterest: 199_45,
  });
});

// Published at https://www.pinoymoneytalk.com/calculate-time-deposit-interest/
test("₱100,000 at 2% for 35 days nets Pinoy Money Talk's 153.42", () => {
  expect(computeDepositInterest(fromPesos(100_000), "0.02", 35).netInterest).toBe(153_42);
});

test("net interest is rounded from the exact figure, not from the rounded gross", () => {
  // The exact gross is 164.38 centavos. 80% of the rounded 164 would give 131.
  expect(computeDepositInterest(fromPesos(10_000), "0.01", 6)).toMatchObject({
    grossInterest: 164,
    netInterest: 132,
  });
});

test("withdrawing after 100 days at 1% nets 21.92 and gives up 378.08", () => {
  expect(quoteEarlyWithdrawal(quoteDeposit(TERMS, "2027-01-15"), "0.01", 100)).toMatchObject({
    isEarly: true,
    grossInterest: 27_40,
    tax: 5_48,
    netInterest: 21_92,
    total: 10_021_92,
    forgoneInterest: 378_08,
  });
});
