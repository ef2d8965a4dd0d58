/** A websocket hint that a resource changed. The app then reads the resource over HTTP. */
export interface LiveEvent {
  /** `account` is a loan, credit line or deposit. `session` closes the sockets of the sign-in `id`. */
  type: "application" | "repayment" | "account" | "kyc" | "payout" | "notification" | "session";
  id: string;
  status: string;
}
