import type { Feature } from "../../feature.ts";
import { applyReversal, creditRecordedPayment } from "./operator-payments.ts";
import { pollPaymentsJob } from "./poll-payments.ts";
import { addRepaymentRoutes } from "./routes.ts";

export const repaymentsFeature: Feature = {
  addRoutes: addRepaymentRoutes,
  dueJobs: [pollPaymentsJob],
  inboxHandlers: { payment_recorded: creditRecordedPayment, payment_reversed: applyReversal },
};
