import { createSignedWebhook } from "@lending/dev-server/payments/webhook.ts";
import { startWorld } from "../support/world.ts";
import type { Sandbox } from "./sandbox.ts";

export async function openSandbox(): Promise<Sandbox> {
  const world = await startWorld({ startAt: new Date() });
  return {
    paymentProvider: world.server.context.paymentProvider,
    completeCheckout: async ({ reference }, outcome) => {
      const result = await world.api.post(`/dev/payments/${reference}`, { outcome, deliver: false });
      const { body, headers } = createSignedWebhook(result);
      return { rawBody: Buffer.from(body), headers };
    },
    close: world.close,
  };
}
