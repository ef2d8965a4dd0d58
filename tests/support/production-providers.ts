// A deployer's PROVIDERS module, for tests of the production entry point. It uses nothing from dev/.
import { writeFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import type { PaymentProvider, SMSSender } from "@lending/server/ports.ts";

export const smsSender: SMSSender = {
  sendMessage: async ({ phone, text }) => {
    await writeFile(process.env.SMS_FILE!, text);
    await sleep(Number(process.env.SMS_DELAY_MS ?? 0));
    if (phone === process.env.SMS_FAILING_PHONE) throw new Error(`Cannot deliver "${text}" to ${phone}`);
  },
};

export const paymentProvider: PaymentProvider = {
  createCheckout: async ({ reference }) => ({ id: reference, url: `https://gateway.example/${reference}` }),
  parseWebhook: async (rawBody, headers) => {
    if (headers["x-callback-token"] !== process.env.WEBHOOK_TOKEN) return "invalid";
    const { reference, amount } = JSON.parse(rawBody.toString());
    return [{ reference, amount, status: "succeeded", paidAt: new Date() }];
  },
  getPaymentResult: async () => "pending",
  cancelCheckout: async () => {},
};
