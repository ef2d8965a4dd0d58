import type { ApplicationRefusal } from "./applications.ts";
import type { AuthRefusal } from "./auth.ts";
import type { CreditLineRefusal } from "./credit-line.ts";
import type { CustomerRefusal } from "./customers.ts";
import type { DeletionRefusal } from "./deletion.ts";
import type { DepositRefusal } from "./deposits.ts";
import type { DocumentRefusal } from "./documents.ts";
import type { KycRefusal } from "./kyc.ts";
import type { OfferRefusal } from "./offers.ts";
import type { PayoutRefusal } from "./payouts.ts";
import type { PosRefusal } from "./pos.ts";
import type { RepaymentRefusal } from "./repayments.ts";

interface FieldError {
  field: string;
  message: string;
}

/** Refusals that any route can give. */
type CommonRefusal =
  | { code: "invalid_request"; errors: FieldError[] }
  | { code: "unauthorized" }
  | { code: "not_found" }
  | { code: "request_too_large" }
  | { code: "idempotency_key_reused" }
  | { code: "rate_limited"; retryAfterSeconds: number }
  | { code: "app_update_required"; minVersion: string }
  | { code: "service_unavailable" }
  | { code: "internal_error" };

/** A stable `code` and the figures that its message needs. Both are members of the problem JSON. */
export type Refusal =
  | CommonRefusal
  | ApplicationRefusal
  | AuthRefusal
  | CreditLineRefusal
  | CustomerRefusal
  | DeletionRefusal
  | DepositRefusal
  | DocumentRefusal
  | KycRefusal
  | OfferRefusal
  | PayoutRefusal
  | PosRefusal
  | RepaymentRefusal;
