/** The ways to earn an entry, in the order that the rules list them. */
export const RAFFLE_REASONS = ["login", "repayment", "new_product"] as const;
export type RaffleReason = (typeof RAFFLE_REASONS)[number];
