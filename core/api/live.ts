/** A websocket hint that a resource changed. The app then reads the resource over HTTP. */
export interface LiveEvent {
  /** `account` is a loan, credit line or deposit. `session` closes the sockets of the sign-in `id`. */
  type: "application" | "repayment" | "account" | "kyc" | "payout" | "notification" | "session";
  id: string;
  status: string;
}

/** `ready` follows authentication, and is repeated if events may have been lost. The app then reads again. */
export type LiveMessage = { type: "ready" } | LiveEvent;
