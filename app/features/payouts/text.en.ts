export const payouts = {
  title: "Payout",
} as const;
