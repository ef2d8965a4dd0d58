export const auth = {
  welcome: {
    title: "Save and borrow, with every peso explained",
    phoneLabel: "Mobile number",
    phoneHint: "We'll text a code to your +63 number.",
    sendCode: "Send code",
    locationNote:
      "For people in the Philippines. We check your approximate location and keep only the country.",
  },
  otp: {
    title: "Check your texts",
    sentTo: "We sent a code to {{phone}}.",
    codeLabel: "{{length}}-digit code",
    codeHint: "It works for {{minutes}} minutes. Never share it, even with us.",
    codeIncomplete: "Enter all {{length}} digits from our text.",
    signIn: "Sign in",
    resend: "Resend code",
    resendIn: "Resend code in {{seconds}} s",
    resent: "We sent a new code",
    lockedTitle: "Sign-in is locked for now",
  },
  unavailable: {
    title: "Can't sign in right now",
    retrying: "We're trying again. Check your signal while you wait.",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out of this phone?",
    message:
      "Your saved balances, drafts and payment reminders will be removed from this phone. Your account stays as it is.",
  },
} as const;
