import { MINUTE_MS } from "@lending/core/day.ts";
import { runTransaction } from "@lending/server/db/transaction.ts";
import { addNotifications } from "@lending/server/features/notifications/add-notifications.ts";
import { expect, test } from "vitest";
import { createVerifiedCustomer, signIn } from "../support/customers.ts";
import { readAllPages } from "../support/pages.ts";
import { createTestWorld } from "../support/test-world.ts";

/** Adds `count` notifications that share one timestamp, later than any before. */
async function notifyCustomer(world, customer, count = 1) {
  await world.advanceClock(MINUTE_MS);
  const notifications = Array(count).fill({ userId: customer.id, event: { type: "new_sign_in" } });
  await runTransaction(world.server.context, (tx) => addNotifications(tx, notifications));
}

async function readFeed(customer) {
  return (await customer.api.get("/notifications")).items;
}

async function countUnread(customer) {
  return (await customer.api.get("/home")).unreadCount;
}

function markRead(customer, through) {
  return customer.api.post("/notifications/read", { through });
}

test("an item has its type and facts at the top level, and starts unread", async () => {
  const world = await createTestWorld();
  const luz = await createVerifiedCustomer(world);

  expect(await readFeed(luz)).toEqual([
    {
      id: expect.any(String),
      createdAt: expect.stringMatching(/^2027-01-15T02:0/),
      isRead: false,
      type: "kyc_decision",
      status: "verified",
    },
  ]);
});

test("a notification that arrives while the feed is open stays unread", async () => {
  const world = await createTestWorld();
  const luz = await signIn(world);
  await notifyCustomer(world, luz, 2);
  const [newestShown] = await readFeed(luz);
  await notifyCustomer(world, luz);

  await markRead(luz, newestShown.createdAt);

  expect((await readFeed(luz)).map((item) => item.isRead)).toEqual([false, true, true]);
  expect(await countUnread(luz)).toBe(1);
});

test("a delayed request does not make newer notifications unread again", async () => {
  const world = await createTestWorld();
  const luz = await signIn(world);
  await notifyCustomer(world, luz);
  await notifyCustomer(world, luz);
  const [newer, older] = await readFeed(luz);

  await markRead(luz, newer.createdAt);
  await markRead(luz, older.createdAt);

  expect(await countUnread(luz)).toBe(0);
});

test("marking through a future time does not hide notifications yet to come", async () => {
  const world = await createTestWorld();
  const luz = await signIn(world);

  await markRead(luz, "2099-01-01T00:00:00Z");
  await notifyCustomer(world, luz);

  expect(await countUnread(luz)).toBe(1);
});

test("each customer has their own feed and read mark", async () => {
  const world = await createTestWorld();
  const luz = await signIn(world);
  const ben = await signIn(world);
  await notifyCustomer(world, ben);
  await notifyCustomer(world, luz, 2);

  await markRead(luz, (await readFeed(luz))[0].createdAt);

  expect(await readFeed(ben)).toMatchObject([{ isRead: false }]);
});

test("the unread count stops at 100", async () => {
  const world = await createTestWorld();
  const luz = await signIn(world);
  await notifyCustomer(world, luz, 150);

  expect(await countUnread(luz)).toBe(100);
});

test("pages neither repeat nor skip notifications that share a timestamp", async () => {
  const world = await createTestWorld();
  const luz = await signIn(world);
  await notifyCustomer(world, luz, 65);

  const pages = await readAllPages(luz.api, "/notifications");

  expect(pages.map((page) => page.length)).toEqual([30, 30, 5]);
  expect(new Set(pages.flat().map((item) => item.id)).size).toBe(65);
});
