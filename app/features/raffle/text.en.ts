export const raffle = {
  title: "Raffle",
} as const;
