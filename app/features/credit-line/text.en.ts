export const creditLine = {
  title: "Credit line",
} as const;
