export const deposits = {
  principal: "Your deposit",
  grossInterest: "Interest before tax",
  tax: "{{taxRate, percent}} withholding tax",
  netInterest: "Net interest",
  totalAtMaturity: "Total at maturity",
  perYear: "{{annualRate, percent}} a year",
  rateForDays_one: "{{annualRate, percent}} a year for {{count}} day",
  rateForDays_other: "{{annualRate, percent}} a year for {{count}} days",
  withdraw: "Withdraw {{amount, money}}",
  startNew: "Start a new deposit",
  form: {
    amount: "How much will you save?",
    amountHint: "{{minimum, limit}} or more",
    term: "For how long?",
    termHint: "Compare what you earn after {{taxRate, percent}} tax.",
    termRequired: "Choose how long to save for.",
    quote:
      "{{annualRate, percent}} a year · until {{maturesAt, day}}\n{{grossInterest, money}} interest − {{tax, money}} tax",
  },
  review: {
    title: "Review your deposit",
    youGet: "On {{day, longDay}} you get",
    ifFundedToday_one: "If you fund it today and keep it for {{count}} month.",
    ifFundedToday_other: "If you fund it today and keep it for {{count}} months.",
    change: "Change amount or term",
    confirm: "Confirm deposit",
  },
  conditions: {
    title: "Terms and issuer",
    maturity: "At maturity",
    maturityDetail:
      "The term ends and it stops earning. Withdraw to your bank or e-wallet whenever you like.",
    early: "If you need it sooner",
    earlyDetail: "You get your whole deposit back, with interest at {{rate, percent}} a year instead.",
  },
  unfunded: {
    message_one: "Send it in one payment. Your {{count}} month starts on the day you pay.",
    message_other: "Send it in one payment. Your {{count}} months start on the day you pay.",
    fund: "Fund {{amount, money}}",
    offerEnded:
      "This rate is no longer offered, and you weren't charged. Discard this deposit, then start a new one at today's rates.",
  },
  discard: {
    action: "Discard this deposit",
    title: "Discard this deposit?",
    message: "It holds no money, so you lose nothing. You can start a new one at any time.",
    confirm: "Yes, discard it",
  },
  discarded: {
    title: "Deposit discarded",
    message: "If a payment for it still arrives, it will appear on Home as money owed to you.",
  },
  certificate: {
    title: "Certificate of time deposit",
    terms_one: "{{annualRate, percent}} a year for {{count}} month",
    terms_other: "{{annualRate, percent}} a year for {{count}} months",
    holder: "In the name of",
    openedOn: "Opened on",
    maturityDate: "Maturity date",
    document: "Copy of your certificate",
  },
  progress: {
    daysLeft_one: "{{count}} day to go",
    daysLeft_other: "{{count}} days to go",
    elapsed: "{{elapsedDays}} of {{dayCount}} days done",
  },
  matured: {
    title: "Your term is complete",
    message: "You earned {{netInterest, money}} after tax. It stopped earning on {{maturesAt, day}}.",
  },
  early: {
    title: "Withdraw early",
    forgone: "Interest you would give up",
    reason:
      "You get all of your {{principal, money}} back. It earns {{earlyRate, percent}} a year for the days so far, instead of {{annualRate, percent}} for the full term.",
    today: "If you ask today",
    atMaturity: "On {{day, day}}",
    keep: "Keep my deposit",
    statusChanged: "This deposit's status has just changed. Open it to see what you can do now.",
    viewDeposit: "View deposit",
  },
  payout: {
    requested: "Withdrawal requested",
    declined: "Withdrawal declined",
    paid: "Withdrawal sent",
    destination: "{{amount, money}} to {{institution}}, ending in {{accountNumberEnding}}.",
    declinedDetail: "Your deposit is unchanged, and you can ask again. Reason: {{note}}",
    view: "View details",
  },
  withdrawn: {
    sent: "Sent to you",
    endedOn: "This deposit ended on {{day, longDay}}.",
    total: "Total",
  },
  explain: {
    title: "Your net interest",
    summary:
      "Your deposit earns {{annualRate, percent}} a year, counted by the day. The bank sends {{taxRate, percent}} of that to the government as tax. The rest is yours.",
    formula_one: "{{principal, money}} × {{annualRate, percent}} × {{count}} day ÷\u00a0{{daysPerYear}}",
    formula_other: "{{principal, money}} × {{annualRate, percent}} × {{count}} days ÷\u00a0{{daysPerYear}}",
  },
} as const;
