export const repayments = {
  title: "Payment",
} as const;
