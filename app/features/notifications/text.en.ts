export const notifications = {
  title: "Notifications",
  empty: "Due dates, payment results and decisions will appear here.",
  unread: "Unread",
  tapForDetails: "Tap to see the details.",
  reminder: {
    soon: "Payment due in {{count}} days",
    today: "Payment due today",
    body: "{{product}}, due {{dueDate, day}}. Tap to see it or pay.",
  },
  due: { title: "A payment is coming up", detail: "{{product}}: {{amount, money}} due {{dueDate, day}}." },
  payment: {
    succeeded: { title: "We received your payment", detail: "{{amount, money}} was paid. Thank you!" },
    failed: {
      title: "A payment didn't go through",
      detail: "{{amount, money}} wasn't paid. Your balance is unchanged.",
    },
    reversed: { title: "A payment was reversed", detail: "{{amount, money}} no longer counts as paid." },
  },
  chargesLifted: {
    title: "We removed a charge",
    detail: "Your payment counts from when you made it, so {{amount, money}} came off.",
  },
  application: {
    approved: { title: "Application approved", detail: "{{product}}: see your next step." },
    rejected: { title: "Application reviewed", detail: "{{product}}: not approved this time. See why." },
  },
  raffleEntry: "You earned a raffle entry",
  rafflePrize: "You won in the raffle!",
  kyc: {
    verified: { title: "Your identity is verified", detail: "This counts for all our products." },
    rejected: { title: "Your profile needs a fix", detail: "Read our reviewer's note, then send it again." },
  },
  matured: { title: "Your time deposit matured", detail: "{{amount, money}} is ready to withdraw." },
  payout: {
    paid: { title: "We sent your money", detail: "{{amount, money}} was sent to your account." },
    declined: { title: "We couldn't send your money", detail: "{{amount, money}} wasn't sent. See why." },
  },
  refund: { title: "A store gave you a refund", detail: "{{product}}: {{amount, money}} refunded." },
  signIn: { title: "New sign-in to your account", detail: "Not you? Sign out other phones now." },
  settings: {
    title: "Notification settings",
    notAllowed: "This phone doesn't allow our notifications, so you won't get payment reminders.",
    allow: "Allow notifications",
    note: "Reminders arrive even with no signal. The rest appear when you open the app. None shows an amount on your lock screen, and the list in the app always has everything.",
    installment_due: {
      title: "Payment reminders",
      hint: "At 9 AM, {{count}} days before and on the due date",
    },
    payment_result: { title: "Payment results", hint: "When a payment succeeds or fails" },
    application_decision: { title: "Application decisions", hint: "When we've reviewed an application" },
    raffle_entry: { title: "Raffle entries", hint: "Each time you earn one" },
    account_update: {
      title: "Account updates",
      hint: "Sign-ins, verification, deposits, payouts, refunds and prizes",
    },
  },
} as const;
