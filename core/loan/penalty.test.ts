import { expect, test } from "vitest";
import { explainPenalty } from "./explanations.ts";
import { computeLoanPosition } from "./position.ts";
import { createLoanFacts, createPayment } from "./test-fixtures.ts";

const facts = createLoanFacts();

test.for([
  ["2027-02-07", "upcoming", "active"],
  ["2027-02-08", "due", "active"],
  ["2027-02-15", "due", "active"],
  ["2027-02-16", "late", "overdue"],
])(
  "on %s, the installment due on 02-15 is %s and the loan is %s",
  ([today, installmentStatus, loanStatus]) => {
    const { installments, status } = computeLoanPosition(facts, [], today);
    expect([installments[0].status, status]).toEqual([installmentStatus, loanStatus]);
  },
);

test("the day after its due date, an unpaid installment owes a 5% penalty", () => {
  expect(computeLoanPosition(facts, [], "2027-02-16")).toMatchObject({
    unpaidPenalty: 106_00,
    totalDue: 2_226_00,
    balance: 12_826_00,
  });
});

test("a payment that counts from the due date leaves no penalty", () => {
  const position = computeLoanPosition(facts, [createPayment("2027-02-15", 2_120_00)], "2027-02-16");
  expect(position.installments[0]).toMatchObject({ status: "paid", penalty: 0 });
});

test("the penalty precedes a payment on the day that it is charged", () => {
  const position = computeLoanPosition(facts, [createPayment("2027-02-16", 2_120_00)], "2027-02-16");
  expect(position.installments[0]).toMatchObject({ status: "late", penalty: 106_00, payableToday: 106_00 });
});

test("the penalty applies only to the unpaid part", () => {
  const position = computeLoanPosition(facts, [createPayment("2027-02-15", 2_000_00)], "2027-02-16");
  expect(position.unpaidPenalty).toBe(6_00);
});

test("each installment is penalised once, however long it stays unpaid", () => {
  expect(computeLoanPosition(facts, [], "2030-01-01").charges).toEqual({ penalty: 636_00, interest: 720_00 });
});

test.for([
  ["2027-02-25", 0],
  ["2027-02-26", 106_00],
])("with 10 grace days, the late installment's penalty on %s is %i", ([today, penalty]) => {
  const position = computeLoanPosition(createLoanFacts({ penaltyGraceDays: 10 }), [], today);
  expect(position.installments[0]).toMatchObject({ status: "late", penalty });
});

test("a payment clears the oldest installment, with its penalty, before the next", () => {
  const position = computeLoanPosition(facts, [createPayment("2027-03-20", 2_500_00)], "2027-03-20");
  expect(position.installments.slice(0, 2)).toMatchObject([
    { status: "paid", amountDue: 2_120_00, amountPaid: 2_226_00 },
    { status: "late", amountPaid: 274_00, payableToday: 1_952_00 },
  ]);
});

test("within an installment, a payment covers penalty, then interest, then principal", () => {
  const position = computeLoanPosition(facts, [createPayment("2027-02-20", 200_00)], "2027-02-20");
  expect(position.allocations).toMatchObject([{ penalty: 106_00, interest: 94_00, principal: 0 }]);
});

test("what was paid on a waived penalty counts toward the next installment", () => {
  const payments = [createPayment("2027-02-20", 2_226_00)];
  const position = computeLoanPosition(createLoanFacts({ waivedSeqs: [1] }), payments, "2027-02-21");
  expect(position.installments.slice(0, 2)).toMatchObject([
    { penalty: 0, amountPaid: 2_120_00 },
    { amountPaid: 106_00 },
  ]);
});

test("a written-off loan keeps its penalties and earns no new one", () => {
  const position = computeLoanPosition(createLoanFacts({ writtenOffOn: "2027-03-16" }), [], "2027-12-01");
  expect(position).toMatchObject({ status: "written_off", unpaidPenalty: 212_00 });
});

test("a penalty's explanation gives its base, its rate and what is left of it", () => {
  const payments = [createPayment("2027-02-15", 120_00), createPayment("2027-02-20", 40_00)];
  const { installments } = computeLoanPosition(facts, payments, "2027-02-20");
  expect(explainPenalty(facts, installments[0])).toEqual({
    dueDate: "2027-02-15",
    chargedOn: "2027-02-16",
    penaltyGraceDays: 0,
    penaltyBase: 2_000_00,
    penaltyRate: "0.05",
    charged: 100_00,
    waived: 0,
    paid: 40_00,
    unpaid: 60_00,
  });
});

test("a waived penalty's explanation gives the amount waived", () => {
  const waivedFacts = createLoanFacts({ waivedSeqs: [1] });
  const { installments } = computeLoanPosition(waivedFacts, [], "2027-02-20");
  expect(explainPenalty(waivedFacts, installments[0])).toMatchObject({
    charged: 106_00,
    waived: 106_00,
    unpaid: 0,
  });
});
