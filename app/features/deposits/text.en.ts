export const deposits = {
  title: "Time deposit",
} as const;
