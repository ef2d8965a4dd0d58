import type { Feature } from "../../feature.ts";
import { pollPaymentsJob } from "./poll-payments.ts";
import { addRepaymentRoutes } from "./routes.ts";

export const repaymentsFeature: Feature = { addRoutes: addRepaymentRoutes, dueJobs: [pollPaymentsJob] };
