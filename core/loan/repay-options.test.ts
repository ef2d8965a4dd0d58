import { expect, test } from "vitest";
import { computeLoanPosition } from "./position.ts";
import { previewLoanPayment } from "./preview.ts";
import { checkLoanPayment, getLoanRepayOptions } from "./repay-options.ts";
import { createLoanFacts, createOnTimePayments, createPayment } from "./test-fixtures.ts";

const facts = createLoanFacts();

test("the options are the oldest installment, the total due and the payoff", () => {
  expect(getLoanRepayOptions(computeLoanPosition(facts, [], "2027-03-15"))).toEqual({
    targetId: "installment-1",
    installment: { amount: 2_226_00, closesLoan: false, firstSeq: 1, lastSeq: 1 },
    totalDue: { amount: 4_346_00, closesLoan: false },
    payoff: { amount: 12_479_35, closesLoan: true, interestSaved: 346_65 },
  });
});

test("a later installment proposes the sum through it", () => {
  const position = computeLoanPosition(facts, createOnTimePayments(1), "2027-02-20");
  expect(getLoanRepayOptions(position, "installment-4").installment).toMatchObject({
    amount: 6_360_00,
    firstSeq: 2,
    lastSeq: 4,
  });
});

test("the last installment is offered at the payoff, and closes the loan", () => {
  const position = computeLoanPosition(facts, createOnTimePayments(5), "2027-07-12");
  expect(getLoanRepayOptions(position).installment).toMatchObject({ amount: 2_116_48, closesLoan: true });
});

test("there is no total due before an installment is due", () => {
  expect(getLoanRepayOptions(computeLoanPosition(facts, [], "2027-02-07")).totalDue).toBeNull();
});

test("a refunded loan has no options", () => {
  const position = computeLoanPosition(createLoanFacts({ refundedOn: "2027-01-20" }), [], "2027-01-20");
  expect(getLoanRepayOptions(position)).toBeNull();
});

test.for([
  [20_00, undefined],
  [21_00, { code: "payment_below_minimum", minimum: 100_00 }],
  [9_900_01, { code: "payment_over_payoff", payoff: 9_900_00 }],
])("with ₱20 left of an installment, a payment of %i gives %j", ([amount, expected]) => {
  const position = computeLoanPosition(facts, [createPayment("2027-01-20", 2_100_00)], "2027-01-20");
  expect(checkLoanPayment(position, amount)).toEqual(expected);
});

test("a preview of paying ahead gives the interest saved and the next due", () => {
  expect(previewLoanPayment(facts, [], "2027-02-15", 10_600_00)).toMatchObject({
    closesLoan: false,
    outstanding: 2_120_00,
    payoff: 1_602_88,
    interestSaved: 376_97,
    nextDue: { dueDate: "2027-07-15", amount: 1_743_03 },
  });
});

test("a preview of a late installment covers its penalty and saves no interest", () => {
  expect(previewLoanPayment(facts, [], "2027-02-20", 2_226_00)).toMatchObject({
    covered: { penalty: 106_00, interest: 202_88, principal: 1_917_12, excess: 0 },
    interestSaved: 0,
  });
});
