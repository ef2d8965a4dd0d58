import { expect, test } from "vitest";
import { computeDepositPosition } from "./position.ts";

const FACTS = {
  principal: 10_000_00,
  termMonths: 12,
  annualRate: "0.05",
  earlyWithdrawalRate: "0.01",
  isDiscarded: false,
  withdrawalRequestedOn: null,
  paidOutOn: null,
  paidOut: 0,
};
const FUNDING = { id: "funding", amount: 10_000_00, day: "2027-01-15" };
const DUPLICATE = { id: "duplicate", amount: 10_000_00, day: "2027-01-16" };
const REQUESTED = { ...FACTS, withdrawalRequestedOn: "2027-04-25" };
const PAID_OUT = { ...REQUESTED, paidOutOn: "2027-04-28", paidOut: 10_021_92 };

test("an unfunded deposit holds nothing and asks for its principal", () => {
  expect(computeDepositPosition(FACTS, [], "2027-01-15")).toMatchObject({
    status: "awaiting_funding",
    balance: 0,
    payoff: 10_000_00,
    maturesAt: null,
    withdrawal: null,
  });
});

test("funding opens the deposit on the payment's day", () => {
  expect(computeDepositPosition(FACTS, [FUNDING], "2027-02-01")).toMatchObject({
    status: "active",
    openedAt: "2027-01-15",
    nextChangeDay: "2028-01-15",
    balance: 10_000_00,
    payoff: 0,
  });
});

test("a second funding payment is owed back", () => {
  const { allocations } = computeDepositPosition(FACTS, [FUNDING, DUPLICATE], "2027-02-01");
  expect(allocations).toMatchObject([
    { principal: 10_000_00, excess: 0 },
    { principal: 0, excess: 10_000_00 },
  ]);
});

test.each([9_999_99, 10_000_01])("a payment of %i centavos, not the principal, is owed back", (amount) => {
  expect(computeDepositPosition(FACTS, [{ ...FUNDING, amount }], "2027-02-01")).toMatchObject({
    status: "awaiting_funding",
    movements: { deposit_excess: amount },
  });
});

test("money for a discarded deposit is owed back", () => {
  expect(computeDepositPosition({ ...FACTS, isDiscarded: true }, [FUNDING], "2027-02-01")).toMatchObject({
    status: "discarded",
    movements: { deposit_excess: 10_000_00 },
  });
});

test.each([
  ["2028-01-14", "active", 10_000_00],
  ["2028-01-15", "matured", 10_400_00],
  ["2031-01-15", "matured", 10_400_00],
])("on %s the deposit is %s and holds %i centavos", (today, status, balance) => {
  expect(computeDepositPosition(FACTS, [FUNDING], today)).toMatchObject({ status, balance });
});

test("an early withdrawal earns until the day of the request", () => {
  const { withdrawal } = computeDepositPosition(REQUESTED, [FUNDING], "2027-06-01");
  expect(withdrawal).toMatchObject({ dayCount: 100, total: 10_021_92 });
});

test("a request still unpaid at maturity pays the matured amount", () => {
  const { withdrawal } = computeDepositPosition(REQUESTED, [FUNDING], "2028-01-15");
  expect(withdrawal).toMatchObject({ isEarly: false, total: 10_400_00, forgoneInterest: 0 });
});

test("a deposit withdrawn early books only the early interest, even after its maturity date", () => {
  expect(computeDepositPosition(PAID_OUT, [FUNDING], "2029-01-01")).toMatchObject({
    status: "withdrawn",
    balance: 0,
    movements: {
      deposit_interest: 27_40,
      withholding_tax: 5_48,
      deposit_payout: 10_021_92,
      deposit_excess: 0,
    },
  });
});

test("without its funding, all that was paid out of a deposit is owed by the customer", () => {
  expect(computeDepositPosition(PAID_OUT, [], "2027-05-01").movements.deposit_excess).toBe(-10_021_92);
});

test("late confirmation of an earlier funding owes back the duplicate and one more day's interest", () => {
  const earlier = { ...DUPLICATE, day: "2027-01-14" };
  const { movements } = computeDepositPosition(PAID_OUT, [earlier, FUNDING], "2027-05-01");
  expect(movements.deposit_excess).toBe(10_000_22);
});
