export const home = {
  notifications: "Notifications",
  unreadNotifications: "Notifications, {{count}} unread",
  includesPenalty: "Includes a {{penalty, money}} late penalty",
  kyc: {
    none: {
      title: "First, let's get to know you",
      message: "Have one valid ID ready. You do this once, for all our products.",
      action: "Verify my identity",
    },
    pending: {
      title: "We're checking your ID",
      message: "You can apply for a loan or credit while you wait. We'll tell you when it's done.",
    },
    rejected: {
      title: "We couldn't verify your ID",
      message: "See what to fix, then send it again.",
      action: "Fix and resend",
    },
  },
  owed: {
    title: "Money owed to you",
    cause: {
      overpayment: "You paid more than was left",
      refund: "The store refunded something you had paid for",
      extra_deposit_money: "You sent more than the deposit needed",
      reversed_payment: "Already sent to you, from a payment later reversed",
    },
    request: "Get my money",
    payoutPending: "You can ask for this once your earlier request is done.",
  },
  inProgress: {
    title: "In progress",
    submitted: "We're reviewing your application.",
    approved: "Approved. Show your code at the store by {{expiresAt, instant}}.",
    expired: "Your code has expired.",
    payment: "Payment of {{amount, money}}",
    paymentHint: "We're confirming it. No need to pay again.",
    payout: "{{amount, money}} requested",
    payoutHint: "We'll send it to {{institution}}.",
  },
  accounts: {
    title: "Your products",
    leftToPay: "left to pay",
    used: "used",
    saved: "saved",
    toFund: "to fund",
    earns: "Earns {{netInterest, money}} by {{maturesAt, day}}",
    earned: "Earned {{netInterest, money}}. Ready to withdraw.",
  },
  offers: {
    title: "Get started",
    empty: "Our products will appear here as soon as they open.",
    product: "Buy now, pay monthly.\nUp to {{maxFinanced, limit}}.",
    credit: "Shop with no interest for up to {{interestFreeDays}} days.",
    moto: "Ride home with as little as {{minDownPaymentRate, percent}} down.",
    deposit: "Grow your savings.\nFrom {{minDeposit, limit}}.",
  },
  raffle: {
    title: "Raffle",
    prize: "{{topPrize}}, drawn on {{drawDay, day}}",
  },
  comingUp: {
    title: "Coming up",
    hint: "What's due by each payday",
    total: "To pay in the next {{dayCount}} days",
    paydayTotal: "Total by {{payday, day}}",
    empty: "Nothing is due in the next {{dayCount}} days.",
    footnote:
      "Each total includes everything due before it. A credit line's minimum appears once its statement is ready.",
  },
} as const;
