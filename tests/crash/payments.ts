import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { type Centavos, toCentavos } from "@lending/core/money.ts";
import { createSignedWebhook } from "@lending/dev-server/payments/webhook.ts";
import type { PaymentResult } from "@lending/server/ports.ts";
import { createApiClient } from "../support/api-client.ts";
import type { Account } from "./accounts.ts";
import type { CrashRun } from "./crash-run.ts";

const RETRY_DELAY_MS = 50;

/** Plays the customer and then the provider, for one payment whose money is taken. */
export async function makePayment(run: CrashRun, account: Account) {
  const amount = toCentavos(run.random.drawInteger(100_00, 200_00));
  const { id, providerRef } = await startRepayment(run, account, amount);
  const result = await takeMoney(run, providerRef, amount);
  const delivery = run.random.drawWeighted({ "sent once": 83, "sent twice at once": 15, dropped: 2 });
  const copyCount = { "sent once": 1, "sent twice at once": 2, dropped: 0 }[delivery];
  const { headers } = createSignedWebhook(result);
  await Promise.all(
    Array.from({ length: copyCount }, () => postUntilAnswered(run, "/webhooks/payments", result, headers)),
  );
  run.takenPayments.push({ id, accountId: account.id, amount, isAcknowledged: copyCount > 0 });
  run.countEvent("payments taken");
  run.countEvent(`webhooks ${delivery}`);
}

/** A cut also reaches the simulated provider's pool. The repayment then fails, and the customer starts another. */
async function startRepayment(run: CrashRun, account: Account, amount: Centavos) {
  const headers = {
    authorization: `Bearer ${account.customer.getAccessToken()}`,
    "idempotency-key": randomUUID(),
  };
  const repayment = await postUntilAnswered(run, "/repayments", { ...account.target, amount }, headers);
  run.repaymentIds.add(repayment.id);
  if (repayment.status === "pending") return repayment;
  run.countEvent("checkouts failed");
  return startRepayment(run, account, amount);
}

async function takeMoney({ world }: CrashRun, reference: string, amount: Centavos): Promise<PaymentResult> {
  const paidAt = world.server.clock.now();
  await world.server.devDb
    .updateTable("dev.payments")
    .set({ status: "succeeded", paidAt })
    .where((where) => where.and({ reference, amount }))
    .returning("reference")
    .executeTakeFirstOrThrow();
  return { reference, status: "succeeded", amount, paidAt };
}

/** Retries on either server after a lost connection or a 503. Any other failure fails the test. */
async function postUntilAnswered(run: CrashRun, path: string, body: object, headers: Record<string, string>) {
  for (;;) {
    const node = run.random.drawItem(run.nodes.filter((candidate) => candidate.isListening()));
    const response = await createApiClient(node.url)
      .send("POST", path, body, headers)
      .catch(() => undefined);
    if (response && response.status < 300) return response.body;
    if (response && response.status !== 503) {
      assert.fail(`POST ${path} answered ${JSON.stringify(response.body)}\n${await node.readLastFailure()}`);
    }
    run.countEvent(response ? "requests retried after a 503" : "requests retried after a lost connection");
    await sleep(RETRY_DELAY_MS);
  }
}
