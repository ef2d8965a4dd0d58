export const account = {
  title: "Account",
  sections: { settings: "Settings", help: "Help and legal", security: "Security" },
  language: "Language",
  version: "Lending Savings {{appVersion}}",
  kycStatus: {
    none: "Not started",
    pending: "Pending review",
    verified: "Verified",
    rejected: "Not approved. See what to fix",
  },
  profile: {
    title: "Your profile",
    fixedDetails: "To protect your account, your name, birth date and mobile number can't be changed here.",
    save: "Save changes",
    saved: "Your profile is updated",
    discardTitle: "Leave without saving?",
    discardMessage: "Your profile will stay as it was.",
    discard: "Discard changes",
  },
  legal: {
    title: "Legal disclosure",
    platform:
      "Lending Savings is only the technology platform. It doesn't lend money or hold deposits. Each product is issued by the licensed lender or bank below, and your agreement is with them.",
    heldProducts: "A product you already have names its own issuer on its page.",
  },
  contact: {
    title: "Who to contact",
    message:
      "For a question or a complaint, contact the issuer of your product. If it's about a payment, have its reference number ready.",
    warning: "We will never ask for your sign-in code, or for a fee to release a loan or a prize.",
    unresolved: "If it isn't resolved",
    regulators: {
      lending: "About a lender: {{website}}",
      banking: "About a bank: {{website}}",
      privacy: "About your data: {{website}}",
    },
  },
  privacy: {
    title: "Privacy notice",
    summary: "This app can't read your contacts, messages or photo gallery, and it shows no ads.",
    collected: {
      title: "What we collect",
      text: "Your mobile number, name, birth date, address, employment, income, ID photo and selfie. We also record your sign-ins, applications, purchases, payments, raffle entries and the account you give for a payout.",
    },
    purpose: {
      title: "Why we need it",
      text: "To confirm who you are, decide on your applications, run your products and the raffle, and keep the records the law requires.",
    },
    location: {
      title: "Your location",
      text: "When you sign in or ask us to check again, we use your phone's approximate position or your internet address to find your country. We keep only the country.",
    },
    recipients: {
      title: "Who sees it",
      text: "The staff who review and service accounts for the issuers. A partner store sees your name and the purchase when you show a code. Our text and payment services get what they need to send a code or take a payment. Crash reports go to Raygun with an account ID and technical details, never your name or number.",
    },
    phone: {
      title: "How it's stored",
      text: "Your ID photo and selfie are encrypted on our servers, and aren't saved on this phone. This phone keeps your profile, balances and drafts so you can see them offline. Signing out removes them.",
    },
    retention: {
      title: "How long we keep it",
      text: "While your account is open, and for {{years}} years after you delete it, as anti-money-laundering law requires. Then we erase your personal details and photos. Amounts stay in our books, without your name.",
    },
    rights: {
      title: "Your rights",
      text: "You can update your address and work, or delete your account, in the app. To get a copy of your data, correct it or object to its use, contact the issuer. You can also complain to the National Privacy Commission.",
    },
    credits:
      "Place names are from the Philippine Standard Geographic Code of the Philippine Statistics Authority. This product includes IP2Location LITE data available from https://lite.ip2location.com.",
  },
  otherPhones: {
    action: "Sign out other phones",
    title: "Lost or lent a phone?",
    message:
      "Sign out everywhere else at once. Any unused payment code stops working too. You stay signed in here.",
    doneTitle: "Only this phone is signed in",
    doneMessage:
      "If you lost your SIM too, ask your network to block it now. Whoever has it can get a sign-in code.",
  },
  location: {
    title: "Your location",
    blocked:
      "Your last sign-ins were from outside the Philippines, so new applications, deposits and payment codes are paused. You can still view and repay.",
    checkAgain: "Check my location again",
    checking: {
      title: "Checking your location",
      message: "We use your approximate position, and keep only the country.",
    },
    inPhilippines: {
      title: "You're in the Philippines",
      message: "You can apply, save and use credit again.",
    },
    abroad: {
      title: "You still seem to be abroad",
      message:
        "Check again when you're back in the Philippines. Until then, you can view and repay as usual.",
    },
    unknown: {
      title: "We couldn't get your position",
      message: "Turn on location, allow it for this app, then check again.",
    },
    failed: { title: "We couldn't check", message: "Nothing has changed. You can still view and repay." },
  },
  deletion: {
    title: "Delete account",
    retentionTitle: "We keep your records for {{years}} years",
    retention:
      "Anti-money-laundering law requires this, even after you delete your account. After that, we erase your personal details and photos.",
    effectsTitle: "What happens now",
    effects:
      "You're signed out on every phone. Open applications and codes are cancelled, your credit line closes, and your raffle entries can't win. Your number can start a new, empty account.",
    conditionsTitle: "Before you delete",
    conditions:
      "Pay off what you owe, take out your deposits and any money we owe you, and let pending payments finish. Save any documents you want to keep.",
    action: "Delete my account",
    confirmTitle: "Delete your account?",
    confirmMessage: "This can't be undone. You won't be able to see your history or documents again.",
    confirm: "Delete permanently",
    done: "Your account was deleted",
    refused: "We can't delete it yet",
    goTo: { Home: "Go to Home", Activity: "Go to Activity" },
  },
} as const;
