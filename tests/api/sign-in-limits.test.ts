import { DAY_MS, MINUTE_MS } from "@lending/core/day.ts";
import { expect, test, vi } from "vitest";
import { generatePhone, requestOtp, signIn } from "../support/customers.ts";
import { startSecondServer } from "../support/second-server.ts";
import { listSms, PHONE, sendOtpRequest, submitOtp } from "../support/sign-in.ts";
import { createTestWorld } from "../support/test-world.ts";

function getWrongCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

function submitWrongCodes(server, code: string, count: number) {
  return Promise.all(Array.from({ length: count }, () => submitOtp(server, getWrongCode(code))));
}

function createWorldWithSender(sendMessage, environment = {}) {
  return createTestWorld({ environment, overridePorts: () => ({ smsSender: { sendMessage } }) });
}

test("a resend within 60 seconds is refused with the time left", async () => {
  const world = await createTestWorld();
  await sendOtpRequest(world);
  const refusal = await sendOtpRequest(world);
  expect(refusal).toMatchObject({ status: 429, code: "otp_resend_too_soon" });
  expect(refusal.retryAfterSeconds).toSatisfy((seconds: number) => seconds > 40 && seconds <= 60);
});

test("simultaneous requests to two servers send one SMS", async () => {
  const world = await createTestWorld();
  const secondServer = await startSecondServer(world);
  await Promise.all([world, secondServer, world, secondServer].map((server) => sendOtpRequest(server)));
  expect(await listSms(world)).toHaveLength(1);
});

test("a number gets at most 10 codes in a Manila day", async () => {
  const world = await createTestWorld();
  for (let count = 0; count < 10; count += 1) {
    await requestOtp(world, PHONE);
    await world.advanceClock(MINUTE_MS);
  }
  await world.setClock("2027-01-15 23:59");
  expect(await sendOtpRequest(world)).toMatchObject({ status: 429, code: "otp_daily_limit" });
  await world.setClock("2027-01-16 00:01");
  expect(await sendOtpRequest(world)).toEqual({ resendAfterSeconds: 60 });
});

test("of 20 wrong codes sent at once to two servers, the fifth locks sign-in", async () => {
  const world = await createTestWorld();
  const secondServer = await startSecondServer(world);
  const code = await requestOtp(world, PHONE);
  const replies = await Promise.all([
    submitWrongCodes(world, code, 10),
    submitWrongCodes(secondServer, code, 10),
  ]);
  const repliesByCode = Object.groupBy(replies.flat(), (reply) => reply.code);
  expect(repliesByCode.otp_wrong).toHaveLength(4);
  expect(repliesByCode.sign_in_locked).toHaveLength(16);
  expect(await submitOtp(world, code)).toMatchObject({ status: 429, code: "sign_in_locked" });
});

test("a lock lasts 15 minutes", async () => {
  const world = await createTestWorld();
  const code = await requestOtp(world, PHONE);
  await submitWrongCodes(world, code, 5);
  await world.advanceClock(14 * MINUTE_MS);
  expect(await submitOtp(world, code)).toMatchObject({ code: "sign_in_locked" });
  expect(await sendOtpRequest(world)).toMatchObject({ code: "sign_in_locked" });
  await world.advanceClock(MINUTE_MS);
  expect(await submitOtp(world, await requestOtp(world, PHONE))).toHaveProperty("accessToken");
});

test("the count of wrong codes survives a resend through a newly started server", async () => {
  const world = await createTestWorld();
  await submitWrongCodes(world, await requestOtp(world, PHONE), 4);
  await world.advanceClock(MINUTE_MS);
  const newServer = await startSecondServer(world);
  const replies = await submitWrongCodes(newServer, await requestOtp(newServer, PHONE), 1);
  expect(replies).toMatchObject([{ code: "sign_in_locked", retryAfterSeconds: 900 }]);
});

test("the count of wrong codes resets on success", async () => {
  const world = await createTestWorld();
  const code = await requestOtp(world, PHONE);
  await submitWrongCodes(world, code, 4);
  await submitOtp(world, code);
  expect(await submitWrongCodes(world, code, 1)).toMatchObject([{ attemptsLeft: 4 }]);
});

test("the count of wrong codes resets when a lock ends", async () => {
  const world = await createTestWorld();
  const code = await requestOtp(world, PHONE);
  await submitWrongCodes(world, code, 5);
  await world.advanceClock(15 * MINUTE_MS);
  expect(await submitWrongCodes(world, code, 1)).toMatchObject([{ attemptsLeft: 4 }]);
});

test("a lock signs no one out", async () => {
  const world = await createTestWorld();
  const { refreshToken } = await signIn(world, PHONE);
  await submitWrongCodes(world, await requestOtp(world, PHONE), 5);
  expect(await world.api.post("/auth/refresh", { refreshToken })).toHaveProperty("accessToken");
});

test("a number's limits are pruned after 90 idle days", async () => {
  const world = await createTestWorld();
  await sendOtpRequest(world);
  await world.advanceClock(91 * DAY_MS);
  await sendOtpRequest(world, generatePhone());
  expect(await world.runSql("select phone_hash from otp_challenges")).toHaveLength(1);
});

test("the daily ceiling bounds the SMS sent to all numbers", async () => {
  const world = await createTestWorld({ environment: { SMS_DAILY_LIMIT: "3", LOG_LEVEL: "silent" } });
  const replies = await Promise.all(Array.from({ length: 8 }, () => sendOtpRequest(world, generatePhone())));
  expect(await listSms(world)).toHaveLength(3);
  expect(replies.filter((reply) => reply.code === "sms_unavailable")).toHaveLength(5);
});

test("the daily ceiling resets at midnight in Manila", async () => {
  const world = await createTestWorld({ environment: { SMS_DAILY_LIMIT: "1" } });
  await sendOtpRequest(world);
  await world.setClock("2027-01-16 00:01");
  expect(await sendOtpRequest(world)).toEqual({ resendAfterSeconds: 60 });
});

test("sends that fail use up no limit", async () => {
  const sendMessage = vi.fn().mockRejectedValue(new Error("Gateway error"));
  const world = await createWorldWithSender(sendMessage, { SMS_DAILY_LIMIT: "1", LOG_LEVEL: "silent" });
  for (let count = 0; count < 11; count += 1) {
    expect(await sendOtpRequest(world)).toMatchObject({ status: 503, code: "sms_unavailable" });
  }
  sendMessage.mockResolvedValue(undefined);
  expect(await sendOtpRequest(world)).toEqual({ resendAfterSeconds: 60 });
});

test("a code that failed to send does not work, because no limit counts it", async () => {
  const sendMessage = vi.fn().mockRejectedValue(new Error("Gateway error"));
  const world = await createWorldWithSender(sendMessage, { LOG_LEVEL: "silent" });
  await sendOtpRequest(world);
  const [{ text }] = sendMessage.mock.calls[0];
  expect(await submitOtp(world, text.slice(0, 6))).toMatchObject({ code: "otp_wrong" });
});

test("a sender that hangs times out, and its code still works if it arrives", async () => {
  const sendMessage = vi.fn().mockReturnValue(new Promise(() => {}));
  const world = await createWorldWithSender(sendMessage, { PROVIDER_TIMEOUT_MS: "50", LOG_LEVEL: "silent" });
  expect(await sendOtpRequest(world)).toMatchObject({ status: 503, code: "sms_unavailable" });
  const [{ text }] = sendMessage.mock.calls[0];
  expect(await submitOtp(world, text.slice(0, 6))).toHaveProperty("accessToken");
});

test("a send that timed out counts toward the daily ceiling", async () => {
  const sendMessage = vi.fn().mockReturnValue(new Promise(() => {}));
  const environment = { PROVIDER_TIMEOUT_MS: "50", SMS_DAILY_LIMIT: "1", LOG_LEVEL: "silent" };
  const world = await createWorldWithSender(sendMessage, environment);
  await sendOtpRequest(world);
  await sendOtpRequest(world);
  expect(sendMessage).toHaveBeenCalledOnce();
});

test("sends that timed out count toward the number's daily codes", async () => {
  const sendMessage = vi.fn().mockReturnValue(new Promise(() => {}));
  const world = await createWorldWithSender(sendMessage, { PROVIDER_TIMEOUT_MS: "10", LOG_LEVEL: "silent" });
  for (let count = 0; count < 10; count += 1) {
    await sendOtpRequest(world);
    await world.advanceClock(MINUTE_MS);
  }
  expect(await sendOtpRequest(world)).toMatchObject({ code: "otp_daily_limit" });
});
