import { describe, expect, test } from "vitest";
import { fromPesos } from "../money.ts";
import {
  addPayment,
  addPurchase,
  addRefund,
  createLine,
  createRevolvingLine,
  refreshLine,
  reversePayment,
} from "./test-fixtures.ts";

function createLineWithPurchase() {
  const line = createLine();
  return { line, purchase: addPurchase(line, "2027-07-16", fromPesos(10_000)) };
}

describe("a payment that is confirmed late", () => {
  test("pays the statement that was issued without it", () => {
    const { line } = createLineWithPurchase();
    refreshLine(line, "2027-08-16");
    addPayment(line, "2027-08-15", fromPesos(9_900));
    expect(refreshLine(line, "2027-08-16").statements).toMatchObject([
      { status: "paid", paid: fromPesos(9_900), issued: { totalDue: fromPesos(9_900) } },
    ]);
  });

  test("lifts the interest and the freeze, though the statement that billed the interest is short", () => {
    const { line } = createLineWithPurchase();
    refreshLine(line, "2027-10-16");
    addPayment(line, "2027-09-15", fromPesos(9_900));
    const position = refreshLine(line, "2027-10-16");
    expect(position).toMatchObject({ status: "active", payoff: 0, charges: { interest: 0 } });
    expect(position.statements[2]).toMatchObject({
      status: "paid",
      paid: 990_000,
      issued: { totalDue: 1_014_750 },
    });
  });

  test("does not count toward the next statement, which includes it", () => {
    const { line } = createLineWithPurchase();
    refreshLine(line, "2027-08-16");
    addPayment(line, "2027-08-15", fromPesos(900));
    expect(refreshLine(line, "2027-09-16").statements).toMatchObject([{ paid: fromPesos(900) }, { paid: 0 }]);
  });
});

describe("a reversed payment", () => {
  test("makes the statement that it paid overdue, and leaves the next one as issued", () => {
    const line = createRevolvingLine();
    refreshLine(line, "2027-09-25");
    reversePayment(line, line.payments[0]);
    expect(refreshLine(line, "2027-09-25")).toMatchObject({
      status: "frozen",
      payoff: 998_250,
      statements: [{ status: "overdue", paid: 0 }, { issued: { totalDue: fromPesos(9_000) } }],
    });
  });

  test("takes nothing from what was paid toward a statement that included it", () => {
    const line = createRevolvingLine();
    addPayment(line, "2027-09-20", fromPesos(500));
    refreshLine(line, "2027-09-25");
    reversePayment(line, line.payments[0]);
    expect(refreshLine(line, "2027-09-25").statements[1]).toMatchObject({
      paid: fromPesos(500),
      unpaidMinimum: 0,
    });
  });

  test("issues the statement that it had prevented", () => {
    const { line } = createLineWithPurchase();
    const payment = addPayment(line, "2027-08-01", fromPesos(9_900));
    refreshLine(line, "2027-08-20");
    reversePayment(line, payment);
    expect(refreshLine(line, "2027-08-20").statements).toMatchObject([
      { issued: { periodEnd: "2027-08-15" } },
    ]);
  });

  test("issues no statement before one that is already issued", () => {
    const { line } = createLineWithPurchase();
    const payment = addPayment(line, "2027-08-01", fromPesos(9_900));
    addPurchase(line, "2027-09-01", fromPesos(1_000));
    refreshLine(line, "2027-09-20");
    reversePayment(line, payment);
    expect(refreshLine(line, "2027-10-16").statements.map(({ issued }) => issued)).toMatchObject([
      { periodEnd: "2027-09-15", totalDue: fromPesos(990) },
      { periodEnd: "2027-10-15", totalDue: 990_000 + 99_000 + 24_750 },
    ]);
  });
});

describe("a refund", () => {
  test("counts toward the statement that billed the purchase, net of the cashback taken back", () => {
    const { line, purchase } = createLineWithPurchase();
    addRefund(line, "2027-08-20", purchase, fromPesos(5_000));
    expect(refreshLine(line, "2027-08-20").statements).toMatchObject([
      { paid: fromPesos(4_950), unpaid: fromPesos(4_950), unpaidMinimum: 0 },
    ]);
  });

  test("of a later purchase lowers that purchase, and pays nothing of the statement", () => {
    const { line } = createLineWithPurchase();
    const laterPurchase = addPurchase(line, "2027-08-20", fromPesos(2_000));
    addRefund(line, "2027-08-21", laterPurchase, fromPesos(2_000));
    expect(refreshLine(line, "2027-08-21")).toMatchObject({
      balance: fromPesos(9_900),
      minimumDue: fromPesos(500),
      statements: [{ paid: 0 }],
    });
  });

  test("of a paid purchase pays other purchases, and the rest is owed to the customer", () => {
    const { line, purchase } = createLineWithPurchase();
    addPayment(line, "2027-08-20", fromPesos(9_900));
    addPurchase(line, "2027-08-21", fromPesos(2_000));
    addRefund(line, "2027-08-22", purchase, fromPesos(10_000));
    expect(refreshLine(line, "2027-08-22")).toMatchObject({
      payoff: 0,
      excessCause: "refund",
      movements: { excess: fromPesos(9_900 - 1_980), cashback: fromPesos(20) },
    });
  });

  test("stops interest from the next day, and leaves what had accrued", () => {
    const { line, purchase } = createLineWithPurchase();
    addRefund(line, "2027-09-25", purchase, fromPesos(10_000));
    expect(refreshLine(line, "2027-10-10").payoff).toBe(8_250);
  });
});
