export const applications = {
  title: "Application",
  aMonth: "a month",
  termAndRate: "For {{termMonths}} months, at {{rate, percent}} a month",
  chooseStore: "Where will you buy it?",
  applyAgain: "Apply again",
  totals: {
    downPayment: "Down payment",
    interest: "Total interest",
    cost: "Total to pay",
  },
  productForm: {
    price: "Item price",
    priceHint: "You can borrow {{minimum, limit}} to {{maximum, limit}}.",
    downPayment: "Down payment (optional)",
    downPaymentHint: "Pay {{excess, money}} or more at the store, and you can choose any plan.",
    plan: "Choose a plan",
    planHint: "Enter the price to see what each one costs.",
    planRates: "{{monthlyRate, percent}} monthly interest · {{downPaymentRate, percent}} down",
    overLimit: "You'd borrow {{excess, money}} over the {{maximum, limit}} limit.",
    planRequired: "Choose a plan that fits this price.",
  },
  motoForm: {
    price: "Motorcycle price",
    leastRate: "At least {{rate, percent}} of the price, paid at the dealer.",
    leastAmount: "At least {{amount, money}} ({{rate, percent}}), paid at the dealer.",
    term: "Months to pay",
    shorterTerm: "One month less",
    longerTerm: "One month more",
    estimate: "Estimated monthly payment",
    estimateHint:
      "Your monthly payment will show here. Interest is {{rate, percent}} a month on what you still owe.",
  },
  review: {
    title: "Check before you apply",
    plan: "{{downPayment, limit}} down · {{termMonths}} months",
    changePlan: "Change the price or plan",
    changeStore: "Change the store",
    noObligation: "Applying is free. You owe nothing until you use your code at the store.",
    creditLimit: "A credit line of up to",
    creditNote:
      "We set your limit from your profile. Applying is free, and you owe nothing until you use it.",
    submit: "Submit application",
  },
  rateChange: {
    offered: "The rate has changed",
    approved: "Approved at a different rate",
    comparison:
      "Your monthly payment is now {{payment, money}} at {{rate, percent}}. It was {{previousPayment, money}} at {{previousRate, percent}}. You don't have to go ahead.",
    lineComparison:
      "Your rate is {{rate, percent}} a month. You applied at {{previousRate, percent}}. You owe nothing unless you use the line.",
  },
  disclosure: {
    title: "Everything this loan costs",
    scheduleHint: "Starts a month after you buy",
    scheduleNote:
      "These are the dates if you buy today. They count from the day the store confirms your code.",
    includedInterest: "Includes {{interest, money}} interest",
  },
  timeline: {
    time: "{{instant, instant}}",
    submitted: "Submitted",
    review: "We're reviewing it",
    reviewDetail: "The decision will show here by itself.",
    approved: "We approved it",
    loan: {
      next: "Show your code at the store",
      nextDetail: "Your loan starts when the cashier confirms it.",
      converted: "The store confirmed your purchase",
    },
    line: {
      next: "Get your credit limit",
      nextDetail: "If approved, you can use it right away.",
      converted: "Credit line opened",
    },
  },
  submitted: {
    title: "Application sent",
    message: "You can leave this page. We'll tell you in the app when there's a decision.",
    kycPending: "We're checking your ID first. There's nothing more for you to do.",
    kycRejected: "We couldn't verify your identity, and can't approve this until we do.",
  },
  code: {
    title: "Show the cashier",
    anyDealer: "Any partner dealer",
    price: "For a price of",
    downPayment: "You pay at the store",
  },
  converted: {
    loan: {
      title: "It's yours. Enjoy!",
      message: "Your loan has started. The first payment is due a month after your purchase.",
      action: "View loan",
    },
    line: {
      title: "You're approved",
      message: "Open your credit line to see your limit.",
      action: "View credit line",
    },
  },
  rejected: {
    title: "We can't approve this one",
    message: "You weren't charged anything, and you can apply again.",
  },
  expired: {
    title: "Your code has expired",
    message: "It wasn't used in time, so no loan started and you owe nothing.",
  },
  cancelled: {
    title: "Application cancelled",
    message: "You owe nothing. Apply again whenever you're ready.",
  },
  cancel: {
    action: "Cancel application",
    title: "Cancel this application?",
    message: "Cancelling is free. If you change your mind, you'll need to apply again.",
    confirm: "Yes, cancel it",
  },
} as const;
