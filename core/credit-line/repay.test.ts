import { expect, test } from "vitest";
import { addDays } from "../day.ts";
import { fromPesos } from "../money.ts";
import { checkLinePayment, listLineRepayOptions, previewLinePayment } from "./repay.ts";
import { addPayment, addPurchase, createLine, createRevolvingLine, refreshLine } from "./test-fixtures.ts";

function getPositionWithOpenStatement() {
  const line = createLine();
  addPurchase(line, "2027-07-16", fromPesos(10_000));
  return refreshLine(line, "2027-08-20");
}

test("an overdue line offers the overdue amount, the minimum, the statement and the payoff", () => {
  expect(listLineRepayOptions(refreshLine(createRevolvingLine(), "2027-10-17"))).toEqual([
    { kind: "overdue", amount: fromPesos(500) },
    { kind: "minimum", amount: fromPesos(1_225) },
    { kind: "statement", amount: fromPesos(9_225) },
    { kind: "payoff", amount: fromPesos(9_240) },
  ]);
});

test("a statement that equals the payoff is offered once", () => {
  expect(listLineRepayOptions(getPositionWithOpenStatement()).map(({ kind }) => kind)).toEqual([
    "minimum",
    "payoff",
  ]);
});

test("a line that owes nothing offers nothing", () => {
  expect(listLineRepayOptions(refreshLine(createLine(), "2027-08-20"))).toEqual([]);
});

test("the preview of a minimum shows the interest that starts after the due date", () => {
  expect(previewLinePayment(getPositionWithOpenStatement(), fromPesos(500))).toMatchObject({
    statementBalance: fromPesos(9_400),
    nextDue: null,
    nextStatement: { periodEnd: "2027-09-15", interest: 0 },
    followingStatement: { periodEnd: "2027-10-15", interest: fromPesos(235) },
  });
});

test("the preview of the whole statement shows no interest", () => {
  const preview = previewLinePayment(getPositionWithOpenStatement(), fromPesos(9_900));
  expect(preview).toMatchObject({ nextStatement: { interest: 0 }, followingStatement: { interest: 0 } });
});

test.each([
  [fromPesos(50), undefined],
  [fromPesos(51), "payment_below_minimum"],
  [fromPesos(100), undefined],
  [fromPesos(9_450) + 1, "payment_over_payoff"],
])("with ₱50 left of the minimum, a payment of %i centavos is refused with %s", (amount, expected) => {
  const line = createLine();
  addPurchase(line, "2027-07-16", fromPesos(10_000));
  addPayment(line, "2027-08-20", fromPesos(450));
  expect(checkLinePayment(refreshLine(line, "2027-08-20"), amount)?.code).toBe(expected);
});

test("the preview's input stays under 1 kB after five years of weekly purchases", () => {
  const line = createLine();
  for (let week = 0; week < 260; week++) {
    const day = addDays("2027-01-01", week * 7);
    addPurchase(line, day, fromPesos(1_000));
    addPayment(line, day, fromPesos(900));
  }
  const { lineBalance, dues } = refreshLine(line, "2032-01-10");
  expect(JSON.stringify({ lineBalance, dues }).length).toBeLessThan(1_000);
});
