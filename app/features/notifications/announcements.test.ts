import { LANGUAGES, NOTIFICATION_KINDS } from "@lending/core/profile.ts";
import { describe, expect, test } from "vitest";
import { createLocalization } from "../../i18n/localization.ts";
import { listRecentIds, selectAnnouncements, toLocalNotification } from "./announcements.ts";

const ALL_KINDS = Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, true]));
const EVENTS_WITH_AMOUNTS = [
  { type: "installment_due", product: "moto", amount: 212_000, dueDate: "2027-02-15" },
  { type: "payment_result", status: "succeeded", amount: 212_000 },
  { type: "payment_result", status: "failed", amount: 212_000 },
  { type: "payment_result", status: "reversed", amount: 212_000 },
  { type: "charges_lifted", penalty: 10_600, interest: 0 },
  { type: "raffle_prize", prize: "₱100,000 cash jackpot" },
  { type: "deposit_matured", amount: 212_000 },
  { type: "payout_result", status: "paid", amount: 212_000 },
  { type: "payout_result", status: "declined", amount: 212_000 },
  { type: "refund", product: "credit", amount: 212_000 },
];

function createItem(id, overrides = {}) {
  return { id, type: "payment_result", isRead: false, ...overrides };
}

function createItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => createItem(`item-${index}`));
}

test("new items are announced oldest first", () => {
  const items = ["newest", "newer", "known"].map((id) => createItem(id));
  expect(selectAnnouncements(items, ["known"], ALL_KINDS)).toMatchObject([{ id: "newer" }, { id: "newest" }]);
});

test("reading the same feed again announces nothing", () => {
  const items = createItems(30);
  expect(selectAnnouncements(items, listRecentIds(items), ALL_KINDS)).toEqual([]);
});

test("at most 10 items are announced at once", () => {
  expect(selectAnnouncements(createItems(30), [], ALL_KINDS)).toHaveLength(10);
});

test("an item that was read on another phone is not announced", () => {
  expect(selectAnnouncements([createItem("read", { isRead: true })], [], ALL_KINDS)).toEqual([]);
});

test("account_update turns off the types that have no setting of their own", () => {
  const items = [createItem("refund", { type: "refund" }), createItem("payment")];
  expect(selectAnnouncements(items, [], { ...ALL_KINDS, account_update: false })).toMatchObject([
    { id: "payment" },
  ]);
});

describe.each(LANGUAGES)("in %s", (language) => {
  test.each(EVENTS_WITH_AMOUNTS)("the notification of $type has no amount", async (event) => {
    const { i18n } = await createLocalization(
      () => language,
      () => "2027-01-15",
    );
    const { title, body } = toLocalNotification(i18n.t, event);
    expect(`${title} ${body}`).not.toMatch(/[₱\d]/);
  });
});

test("an item of a type that only a newer server knows is not announced", () => {
  expect(selectAnnouncements([createItem("new", { type: "unknown" })], [], ALL_KINDS)).toEqual([]);
});
