/** Every `type` of Activity item, in the order that the filter lists them. */
export const ACTIVITY_TYPES = [
  "repayment",
  "disbursement",
  "purchase",
  "cashback",
  "refund",
  "payout",
  "raffle_entry",
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];
