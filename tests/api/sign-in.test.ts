import { MINUTE_MS, SECOND_MS } from "@lending/core/day.ts";
import { expect, test } from "vitest";
import { readOtp, requestOtp, signIn } from "../support/customers.ts";
import { startRaffle } from "../support/raffle.ts";
import { listSms, PHONE, sendOtpRequest, submitOtp } from "../support/sign-in.ts";
import { createTestWorld } from "../support/test-world.ts";

test("a new number signs in to a new account", async () => {
  const { user } = await signIn(await createTestWorld(), "0917 123 4567");
  expect(user).toMatchObject({ phone: PHONE, fullName: null, kycStatus: "none", language: "en" });
});

test("every notation of a number reaches the same account", async () => {
  const world = await createTestWorld();
  const { id } = await signIn(world, "09171234567");
  for (const phone of [
    "917 123 4567",
    "639171234567",
    "+63 917 123 4567",
    "(0917) 123-4567",
    "+63 0917 123 4567",
  ]) {
    expect((await signIn(world, phone)).id).toBe(id);
  }
});

test("a +1 number is refused and sent no code", async () => {
  const world = await createTestWorld();
  expect(await sendOtpRequest(world, "+1 917 123 4567")).toMatchObject({
    status: 422,
    code: "phone_not_philippine",
  });
  expect(await listSms(world)).toEqual([]);
});

test("the replies are the same for a known and an unknown number", async () => {
  const world = await createTestWorld();
  await signIn(world, PHONE);
  expect(await submitOtp(world, "000000", "+639170000000")).toEqual(await submitOtp(world, "000000"));
  expect(await sendOtpRequest(world, "+639170000000")).toEqual({ resendAfterSeconds: 60 });
  expect(await sendOtpRequest(world)).toEqual({ resendAfterSeconds: 60 });
});

test("a code works until 5 minutes have passed", async () => {
  const world = await createTestWorld();
  const code = await requestOtp(world, PHONE);
  await world.advanceClock(5 * MINUTE_MS - 20 * SECOND_MS);
  expect(await submitOtp(world, code)).toHaveProperty("accessToken");
});

test("a code expires after 5 minutes", async () => {
  const world = await createTestWorld();
  const code = await requestOtp(world, PHONE);
  await world.advanceClock(5 * MINUTE_MS);
  expect(await submitOtp(world, code)).toMatchObject({ code: "otp_expired", attemptsLeft: 4 });
});

test("a code submitted four times at once works once", async () => {
  const world = await createTestWorld();
  const code = await requestOtp(world, PHONE);
  const replies = await Promise.all(Array.from({ length: 4 }, () => submitOtp(world, code)));
  expect(replies.filter((reply) => reply.accessToken)).toHaveLength(1);
});

test("only the newest code works", async () => {
  const world = await createTestWorld();
  const olderCode = await requestOtp(world, PHONE);
  await world.advanceClock(MINUTE_MS);
  const newerCode = await requestOtp(world, PHONE);
  expect(await submitOtp(world, olderCode)).toMatchObject({ code: "otp_wrong" });
  expect(await submitOtp(world, newerCode)).toHaveProperty("accessToken");
});

test("a code does not work for another number", async () => {
  const world = await createTestWorld();
  await requestOtp(world, PHONE);
  const otherCode = await requestOtp(world, "+639170000000");
  expect(await submitOtp(world, otherCode)).toMatchObject({ code: "otp_wrong" });
});

test("the stored hashes contain neither the code nor the number", async () => {
  const world = await createTestWorld();
  const code = await requestOtp(world, PHONE);
  const [{ codeHash, phoneHash }] = await world.runSql("select * from otp_challenges");
  expect(codeHash).not.toContain(code);
  expect(phoneHash).not.toContain("9171234567");
});

test.each([
  ["en", "is your Lending Savings code"],
  ["fil", "ang iyong Lending Savings code"],
])("the SMS in %s starts with the code and fits one message", async (language, expectedText) => {
  const world = await createTestWorld();
  await world.api.post("/auth/request-otp", { phone: PHONE, language });
  const [{ text }] = await listSms(world);
  expect(text).toMatch(new RegExp(`^${await readOtp(world, PHONE)} ${expectedText}`));
  expect(text).toMatch(/^[ -~]{1,160}$/);
});

test("the language chosen before sign-in is kept by later sign-ins", async () => {
  const world = await createTestWorld();
  await signIn(world, PHONE, { language: "fil" });
  expect((await signIn(world, PHONE)).user.language).toBe("fil");
});

test("the SMS defaults to the customer's stored language", async () => {
  const world = await createTestWorld();
  await signIn(world, PHONE, { language: "fil" });
  await sendOtpRequest(world);
  expect((await listSms(world))[0].text).toContain("ang iyong");
});

test("two sign-ins in one day earn one raffle entry", async () => {
  const world = await createTestWorld();
  await startRaffle(world);
  await signIn(world, PHONE);
  const customer = await signIn(world, PHONE);
  expect((await customer.api.get("/raffle/entries")).items).toMatchObject([{ reason: "login" }]);
});
