// Results that others have published. Amounts are centavos; many lie outside this product's limits.
import { expect, test } from "vitest";
import { allocateAmount, sumParts } from "./allocation.ts";
import { solveMonthlyEir } from "./effective-rate.ts";
import { computeLoanPosition } from "./position.ts";
import { quoteLoan } from "./quote.ts";
import { buildAmortizedSchedule, computeAnnuityPayment } from "./schedule.ts";
import { createLoanFacts, createPayment } from "./test-fixtures.ts";

function createRatio(numerator, denominator) {
  return { numerator: BigInt(numerator), denominator: BigInt(denominator) };
}

function createUnpaidParts(installmentCount, principal, interest = 0) {
  return Array.from({ length: installmentCount }, () => ({ penalty: 0, interest, principal }));
}

test.for([
  {
    source: "ClientLoanIntegrationTest",
    principal: 1200000,
    rate: createRatio(1, 50),
    principals: [291149, 296972, 302911, 308968],
    interests: [24000, 18177, 12238, 6179],
  },
  {
    source: "EMICalculation-Part1.feature",
    principal: 10000,
    rate: createRatio(1, 100),
    principals: [1625, 1641, 1658, 1674, 1691, 1711],
    interests: [100, 84, 67, 51, 34, 17],
  },
  {
    source: "Loan.feature",
    principal: 10000,
    rate: createRatio(7, 1200),
    principals: [1643, 1652, 1662, 1672, 1681, 1690],
    interests: [58, 49, 39, 29, 20, 10],
  },
])(
  "the amortized schedule matches Apache Fineract's $source",
  ({ principal, rate, principals, interests }) => {
    const schedule = buildAmortizedSchedule(principal, rate, principals.length);
    expect(schedule.map((row) => row.principal)).toEqual(principals);
    expect(schedule.map((row) => row.interest)).toEqual(interests);
  },
);

test("the flat schedule matches Apache Fineract's Loan.feature", () => {
  const quote = quoteLoan({ type: "product", principal: 75000, monthlyRate: "0", termMonths: 3 });
  expect(quote).toMatchObject({ monthlyPayment: 25000, lastPayment: 25000, totalPayable: 75000 });
});

test.for([
  ["numpy-financial", 1500000, createRatio(1, 150), 60, 30415],
  ["numpy-financial", 200000, createRatio(0, 1), 12, 16667],
  ["numpy-financial", 2000000, createRatio(4, 5), 3, 1931126],
  ["Formula.js", 10000000, createRatio(0, 1), 24, 416667],
])("the annuity payment matches %s on %i", ([, principal, rate, termMonths, expected]) => {
  expect(computeAnnuityPayment(principal, rate, termMonths)).toBe(expected);
});

test.for([
  ["Formula.js RATE", 800000, Array(48).fill(20000), 0.007701472, 1e-9],
  ["Formula.js IRR", 450000, [304500, 237100], 0.139181841627, 1e-9],
  ["numpy-financial irr", 10000, [3900, 5900, 5500, 2000], 0.28095, 5e-6],
])("the EIR matches %s", ([, principal, payments, expected, tolerance]) => {
  expect(Math.abs(Number(solveMonthlyEir(principal, payments)) - expected)).toBeLessThan(tolerance);
});

// From ewbanker.com. The factor has 7 decimal places, and the annual rate is 12 times the monthly one.
test.for([
  [6, 1766667, "20.2880"],
  [12, 933333, "21.4572"],
  [18, 655556, "21.6426"],
  [24, 516667, "21.5712"],
])("1%% added on over %i months matches EastWest's table", ([termMonths, scaledFactor, annualPercent]) => {
  const quote = quoteLoan({ type: "product", principal: 1e9, monthlyRate: "0.01", termMonths });
  expect(Math.round(quote.monthlyPayment / 100)).toBe(scaledFactor);
  expect((Number(quote.monthlyEir) * 1200).toFixed(4)).toBe(annualPercent);
});

// As quoted by moneysense.ph. The factor has 9 decimal places.
test.for([
  [6, 2627, 179667192],
  [12, 2663, 95836960],
  [18, 2676, 68058532],
  [24, 2658, 54167533],
  [36, 2598, 40279967],
])(
  "the annuity factor over %i months matches BDO's personal loan",
  ([termMonths, basisPoints, scaledFactor]) => {
    expect(computeAnnuityPayment(1e9, createRatio(basisPoints, 120_000), termMonths)).toBe(scaledFactor);
  },
);

test.for([
  ["Loan.feature", 12500, [12500, 12500, 12500], [0, 0, 0]],
  ["Loan.feature", 12500, [15000, 12500], [0, 0, 10000]],
  ["Loan.feature", 10000, [15000], [0, 5000, 10000]],
  ["LoanReAging.feature", 12500, [5000], [7500, 12500, 12500]],
])(
  "as in Apache Fineract's %s, installments of %i take %j oldest first",
  ([, principal, amounts, expected]) => {
    const unpaid = createUnpaidParts(3, principal);
    for (const amount of amounts) allocateAmount(unpaid, amount);
    expect(unpaid.map(sumParts)).toEqual(expected);
  },
);

test.for([
  ["LoanDownPayment.feature", 25000, 5000, 30000],
  ["LoanRepayment.feature", 100000, 10000, 110000],
])(
  "as in Apache Fineract's %s, a payment covers the penalty before the next installment",
  ([, principal, penalty, amount]) => {
    const unpaid = [{ penalty, interest: 0, principal }, ...createUnpaidParts(2, principal)];
    expect(allocateAmount(unpaid, amount)).toEqual({ penalty, interest: 0, principal });
  },
);

test("as in Apache Fineract's AccountingScenarioIntegrationTest, paying ahead covers interest first", () => {
  const unpaid = createUnpaidParts(5, 200000, 20000);
  expect([220000, 300000].map((amount) => allocateAmount(unpaid, amount))).toEqual([
    { penalty: 0, interest: 20000, principal: 200000 },
    { penalty: 0, interest: 40000, principal: 260000 },
  ]);
});

test("as in Apache Fineract's Loan.feature, the payment that passes the balance has an excess", () => {
  const facts = createLoanFacts(
    { startDate: "2023-01-01" },
    { type: "product", principal: 100000, monthlyRate: "0", termMonths: 1 },
  );
  const payments = [
    createPayment("2023-01-02", 40000),
    createPayment("2023-01-03", 45000),
    createPayment("2023-01-05", 25000),
  ];
  expect(computeLoanPosition(facts, payments, "2023-01-05").allocations).toMatchObject([
    { principal: 40000, excess: 0 },
    { principal: 45000, excess: 0 },
    { principal: 15000, excess: 10000 },
  ]);
});
