export const loans = {
  title: "Loan",
} as const;
