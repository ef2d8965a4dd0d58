import type { z } from "zod";
import { activityRoutes } from "./activity.ts";
import { addressRoutes } from "./addresses.ts";
import { applicationRoutes } from "./applications.ts";
import { authRoutes } from "./auth.ts";
import { creditLineRoutes } from "./credit-line.ts";
import { customerRoutes } from "./customers.ts";
import { deletionRoutes } from "./deletion.ts";
import { depositRoutes } from "./deposits.ts";
import { documentRoutes } from "./documents.ts";
import { healthRoutes } from "./health.ts";
import { homeRoutes } from "./home.ts";
import { kycRoutes } from "./kyc.ts";
import { loanRoutes } from "./loans.ts";
import { notificationRoutes } from "./notifications.ts";
import { offerRoutes } from "./offers.ts";
import { payoutRoutes } from "./payouts.ts";
import { posRoutes } from "./pos.ts";
import { raffleRoutes } from "./raffle.ts";
import { repaymentRoutes } from "./repayments.ts";
import { storeRoutes } from "./stores.ts";

export const routes = {
  ...activityRoutes,
  ...addressRoutes,
  ...applicationRoutes,
  ...authRoutes,
  ...creditLineRoutes,
  ...customerRoutes,
  ...deletionRoutes,
  ...depositRoutes,
  ...documentRoutes,
  ...healthRoutes,
  ...homeRoutes,
  ...kycRoutes,
  ...loanRoutes,
  ...notificationRoutes,
  ...offerRoutes,
  ...payoutRoutes,
  ...posRoutes,
  ...raffleRoutes,
  ...repaymentRoutes,
  ...storeRoutes,
};

export type Routes = typeof routes;

/** A method and a path, such as "GET /loans/:id". */
export type RouteKey = keyof Routes;

type SchemaName = "params" | "query" | "body" | "response";

/** What a client sends as one part of a request. */
export type RouteInput<Key extends RouteKey, Name extends SchemaName> =
  Routes[Key] extends Record<Name, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** One part of a request or response after validation. */
export type RouteOutput<Key extends RouteKey, Name extends SchemaName> =
  Routes[Key] extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;
