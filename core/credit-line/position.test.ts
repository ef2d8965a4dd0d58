import { describe, expect, test } from "vitest";
import { fromPesos } from "../money.ts";
import { checkPurchase } from "./purchase.ts";
import { addPayment, addPurchase, createLine, createRevolvingLine, refreshLine } from "./test-fixtures.ts";

describe("₱10,000 bought on July 16, and ₱900 paid on September 15", () => {
  test("the August statement is 9,900.00 with a minimum of 500.00", () => {
    const [august] = refreshLine(createRevolvingLine(), "2027-09-15").statements;
    expect(august.issued).toMatchObject({
      periodEnd: "2027-08-15",
      dueDate: "2027-09-15",
      totalDue: fromPesos(9_900),
      minimumDue: fromPesos(500),
    });
  });

  test("the August statement is open through its due date, and then paid with 9,000.00 carried over", () => {
    const line = createRevolvingLine();
    expect(refreshLine(line, "2027-09-15").statements[0].status).toBe("open");
    expect(refreshLine(line, "2027-09-16").statements[0]).toMatchObject({
      status: "paid",
      unpaid: fromPesos(9_000),
    });
  });

  test("the September statement is 9,000.00", () => {
    const [, september] = refreshLine(createRevolvingLine(), "2027-09-16").statements;
    expect(september.issued).toMatchObject({ totalDue: fromPesos(9_000), interest: 0 });
  });

  test("the payoff on September 25 is 9,075.00, while used stays 9,000.00", () => {
    const position = refreshLine(createRevolvingLine(), "2027-09-25");
    expect(position).toMatchObject({ payoff: fromPesos(9_075), balance: fromPesos(9_000) });
  });

  test("the October statement is 9,225.00 with a minimum of 1,225.00", () => {
    const [, , october] = refreshLine(createRevolvingLine(), "2027-10-16").statements;
    expect(october.issued).toMatchObject({ totalDue: fromPesos(9_225), minimumDue: fromPesos(1_225) });
  });

  test("the line freezes on October 16", () => {
    const line = createRevolvingLine();
    expect(refreshLine(line, "2027-10-15").status).toBe("active");
    expect(refreshLine(line, "2027-10-16")).toMatchObject({ status: "frozen", freezeReason: "overdue" });
  });

  test("the overdue minimum is not counted twice in the dues", () => {
    expect(refreshLine(createRevolvingLine(), "2027-10-16").dues).toMatchObject([
      { dueDate: "2027-10-15", amount: fromPesos(500) },
      { dueDate: "2027-11-15", amount: fromPesos(725) },
    ]);
  });

  test.each([
    [49_999, "frozen"],
    [50_000, "active"],
  ])("paying %i centavos of the overdue minimum leaves the line %s", (amount, expected) => {
    const line = createRevolvingLine();
    addPayment(line, "2027-10-20", amount);
    expect(refreshLine(line, "2027-10-20").status).toBe(expected);
  });

  test("a payment covers charged interest before purchases", () => {
    const line = createRevolvingLine();
    addPayment(line, "2027-10-20", fromPesos(500));
    const allocation = refreshLine(line, "2027-10-20").allocations.at(-1);
    expect(allocation).toMatchObject({ interest: fromPesos(225), principal: fromPesos(275) });
  });

  test("no interest and no statement follow the payoff", () => {
    const line = createRevolvingLine();
    addPayment(line, "2027-09-25", fromPesos(9_075));
    const position = refreshLine(line, "2028-01-01");
    expect(position).toMatchObject({ payoff: 0, nextChangeDay: null, charges: { interest: fromPesos(75) } });
    expect(position.statements).toHaveLength(2);
  });

  test("paying exactly what is used leaves the accrued interest for the next statement", () => {
    const line = createRevolvingLine();
    addPayment(line, "2027-09-25", fromPesos(9_000));
    expect(refreshLine(line, "2027-09-25")).toMatchObject({ balance: 0, payoff: fromPesos(75) });
    expect(refreshLine(line, "2027-10-16")).toMatchObject({
      balance: fromPesos(75),
      minimumDue: fromPesos(75),
    });
  });

  test("a payment between used and the payoff leaves only interest, which bears none", () => {
    const line = createRevolvingLine();
    addPayment(line, "2027-09-25", fromPesos(9_050));
    expect(refreshLine(line, "2027-09-25").balance).toBe(fromPesos(25));
    expect(refreshLine(line, "2028-09-25").payoff).toBe(fromPesos(25));
  });

  test("a new purchase keeps its free days while an older one bears interest", () => {
    const line = createRevolvingLine();
    addPurchase(line, "2027-09-16", fromPesos(5_000));
    expect(refreshLine(line, "2027-11-15").charges.interest).toBe(22_500 + 23_250);
  });

  test("a new rate applies from the day after the next statement", () => {
    const line = createRevolvingLine();
    const change = { effectiveFrom: "2027-10-16", monthlyRate: "0.03" };
    line.rateChanges.push(change);
    expect(refreshLine(line, "2027-10-15")).toMatchObject({ payoff: fromPesos(9_225), nextRate: change });
    expect(refreshLine(line, "2027-10-16")).toMatchObject({ payoff: fromPesos(9_234), nextRate: null });
  });
});

test("a purchase paid before the period ends gets no statement", () => {
  const line = createLine();
  addPurchase(line, "2027-07-16", fromPesos(10_000));
  addPayment(line, "2027-07-20", fromPesos(9_900));
  expect(refreshLine(line, "2027-12-01").statements).toEqual([]);
});

test("the minimum is 5% of unpaid purchases once that exceeds ₱500", () => {
  const line = createLine();
  addPurchase(line, "2027-07-16", fromPesos(20_000));
  expect(refreshLine(line, "2027-08-16").minimumDue).toBe(fromPesos(990));
});

test("interest is summed exactly, so days that each round to nothing still count", () => {
  const line = createLine({ cashbackRate: "0" });
  addPurchase(line, "2027-07-16", fromPesos(4));
  expect(refreshLine(line, "2027-10-15").charges.interest).toBe(10);
});

test("with ₱19,500 of ₱20,000 used, ₱500 is the largest purchase", () => {
  const line = createLine({ cashbackRate: "0" });
  addPurchase(line, "2027-07-16", fromPesos(19_500));
  const position = refreshLine(line, "2027-07-16");
  expect(checkPurchase(position, fromPesos(1_000))).toEqual({
    code: "over_available",
    available: fromPesos(500),
  });
  expect(checkPurchase(position, fromPesos(500))).toBeUndefined();
});

test("available is zero, not negative, under a lowered limit", () => {
  const line = { ...createRevolvingLine(), limit: fromPesos(5_000) };
  expect(refreshLine(line, "2027-09-15").available).toBe(0);
});
