export const raffle = {
  title: "Raffle",
  entryCount_one: "{{count}} entry",
  entryCount_other: "{{count}} entries",
  drawDate: "Draw on {{drawDay, day}} at {{drawAt, time}}",
  closed: "Entries have closed. The result will appear here after the draw.",
  won: {
    title: "You won!",
    message:
      "Your prize: {{prize}}. We'll contact you on your mobile number. You never pay to claim a prize.",
  },
  notWon: {
    title: "The draw is done",
    message: "You didn't win this time. Thank you for joining.",
  },
  unverified: "Only verified customers can win. Verify before the draw, and all your entries count.",
  verify: "Verify my identity",
  entries: "Your entries",
  seeEntries: "See each entry",
  noEntries: "Each entry you earn will appear here.",
  howToEarn: {
    login: { action: "Open the app", limit: "One a day" },
    repayment: { action: "Make a payment", limit: "One a day for each loan or credit line" },
    new_product: { action: "Start a product", limit: "One for each new loan, credit line or deposit" },
  },
  earnedBy: {
    login: "For opening the app",
    repayment: "For making a payment",
    new_product: "For starting a product",
  },
  prizes: "Prizes",
  winners_one: "{{count}} winner",
  winners_other: "{{count}} winners",
  rules: {
    title: "Rules",
    period:
      "Entries count from {{startsAt, instant}} until {{drawAt, instant}}. Joining is free, and you don't need to borrow.",
    eligibility: "You must be verified at the time of the draw. Each person can win one prize.",
    draw: "A publicly drawn number decides the order of all entries, so an auditor can repeat the draw and get the same winners.",
    seed: "Number drawn: {{seed}}",
    permit: "Permit no. {{permitNumber}}",
  },
} as const;
