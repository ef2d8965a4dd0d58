import { expect, test } from "vitest";
import { explainPayoff } from "./explanations.ts";
import { computeLoanPosition } from "./position.ts";
import { createLoanFacts, createOnTimePayments, createPayment, MOTO_TERMS } from "./test-fixtures.ts";

const facts = createLoanFacts();
const advancePayment = createPayment("2027-02-15", 10_600_00);
const payoffPayments = [...createOnTimePayments(2), createPayment("2027-04-05", 8_226_50)];

test.for([
  ["2027-03-30", 8_133_35],
  ["2027-03-31", 8_204_32],
  ["2027-04-05", 8_226_50],
  ["2027-04-15", 8_270_86],
])("with two installments paid, the payoff on %s is %i", ([today, payoff]) => {
  expect(computeLoanPosition(facts, createOnTimePayments(2), today)).toMatchObject({
    payoff,
    balance: 8_480_00,
  });
});

test("for its first 15 days, a loan pays off for the amount financed", () => {
  expect(computeLoanPosition(facts, [], "2027-01-30").payoff).toBe(12_000_00);
});

test("paying every installment on time closes the loan at the disclosed cost", () => {
  expect(computeLoanPosition(facts, createOnTimePayments(6), "2027-07-15")).toMatchObject({
    status: "paid",
    charges: { interest: 720_00, penalty: 0 },
    movements: { excess: 0 },
  });
});

test("paying the payoff closes the loan for good", () => {
  expect(computeLoanPosition(facts, payoffPayments, "2028-01-01")).toMatchObject({
    status: "paid",
    isOpen: false,
    closedOn: "2027-04-05",
    balance: 0,
    payoff: 0,
    dues: [],
    nextChangeDay: null,
  });
});

test("when a loan closes, each amount due falls to what was paid of it", () => {
  const { installments } = computeLoanPosition(facts, payoffPayments, "2027-04-05");
  expect(installments.slice(4)).toMatchObject([
    { status: "paid", amountDue: 2_120_00, amountPaid: 2_120_00 },
    { status: "paid", amountDue: 1_866_50, amountPaid: 1_866_50 },
  ]);
});

test("a payoff covers only the interest that was earned", () => {
  const { allocations } = computeLoanPosition(facts, payoffPayments, "2027-04-05");
  expect(allocations.at(-1)).toMatchObject({ interest: 93_15, principal: 8_133_35 });
});

test("with ₱500 left, a second payment of ₱500 is owed back", () => {
  const payments = [
    createPayment("2027-01-20", 11_500_00),
    createPayment("2027-01-21", 500_00),
    createPayment("2027-01-22", 500_00),
  ];
  expect(computeLoanPosition(facts, payments, "2027-01-22")).toMatchObject({
    status: "paid",
    movements: { excess: 500_00 },
    excessCause: "overpayment",
  });
});

test("paying ahead shrinks later interest, and leaves the outstanding amount as scheduled", () => {
  expect(computeLoanPosition(facts, [advancePayment], "2027-07-15")).toMatchObject({
    payoff: 1_743_03,
    totalDue: 1_743_03,
    balance: 2_120_00,
  });
});

test("after paying ahead, the last due already shows what it will ask for on its date", () => {
  expect(computeLoanPosition(facts, [advancePayment], "2027-02-15").dues).toMatchObject([
    { dueDate: "2027-07-15", amount: 1_743_03 },
  ]);
});

test("after paying ahead, the penalty applies only up to the payoff", () => {
  expect(computeLoanPosition(facts, [advancePayment], "2027-07-16").unpaidPenalty).toBe(87_15);
});

test("an installment that the payoff never reaches is neither late nor penalised", () => {
  const payments = [createPayment("2027-01-15", 89_000_00)];
  const { installments } = computeLoanPosition(createLoanFacts({}, MOTO_TERMS), payments, "2031-01-01");
  expect(installments.at(-1)).toMatchObject({ status: "upcoming", payableToday: 0, penalty: 0 });
});

test("a payment on a written-off loan lowers the amount written off", () => {
  const writtenOffFacts = createLoanFacts({ writtenOffOn: "2027-02-20" });
  const position = computeLoanPosition(
    writtenOffFacts,
    [createPayment("2027-02-21", 1_000_00)],
    "2027-02-21",
  );
  expect(position.movements.write_off).toBe(11_308_88);
});

test("a written-off loan that is paid off is paid", () => {
  const writtenOffFacts = createLoanFacts({ writtenOffOn: "2027-02-20" });
  const position = computeLoanPosition(
    writtenOffFacts,
    [createPayment("2027-02-21", 12_308_88)],
    "2027-02-21",
  );
  expect(position).toMatchObject({ status: "paid", movements: { write_off: 0 } });
});

test("a refund cancels the loan, and all that was paid is owed back, penalty included", () => {
  const refundedFacts = createLoanFacts({ refundedOn: "2027-03-01" });
  expect(
    computeLoanPosition(refundedFacts, [createPayment("2027-02-20", 2_226_00)], "2027-04-01"),
  ).toMatchObject({
    status: "cancelled",
    balance: 0,
    charges: { interest: 0, penalty: 0 },
    movements: { refund: 12_000_00, excess: 2_226_00 },
    excessCause: "refund",
  });
});

test("a payoff's explanation gives its parts and the interest that it saves", () => {
  expect(explainPayoff(facts, createOnTimePayments(2), "2027-04-05")).toMatchObject({
    principal: 12_000_00,
    pastInterest: 373_35,
    runningMonth: {
      interest: 137_51,
      lastFreeDay: "2027-03-30",
      elapsedDayCount: 21,
      totalDayCount: 31,
      accruedInterest: 93_15,
    },
    totalPaid: 4_240_00,
    payoff: 8_226_50,
    interestSaved: 253_50,
    interestAlreadySaved: 0,
  });
});

test("a payoff takes no credit for the interest that paying ahead already saved", () => {
  expect(explainPayoff(facts, [advancePayment], "2027-02-15")).toMatchObject({
    payoff: 1_602_88,
    interestSaved: 140_15,
    interestAlreadySaved: 376_97,
  });
});
