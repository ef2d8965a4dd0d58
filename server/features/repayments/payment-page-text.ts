import type { Language, RepaymentStatus } from "../../db/schema.generated.ts";

/** `checkout` is on the way to the provider. The others are on the way back to the app. */
export type PageState = "checkout" | RepaymentStatus;

interface PageText {
  reference: string;
  continueToProvider: string;
  returnToApp: string;
  states: Record<PageState, { title: string; message: string }>;
}

export const PAGE_TEXT: Record<Language, PageText> = {
  en: {
    reference: "Reference number",
    continueToProvider: "Continue to payment",
    returnToApp: "Back to the app",
    states: {
      checkout: { title: "Opening your payment", message: "If nothing happens, tap the button below." },
      pending: {
        title: "We're confirming your payment",
        message: "No need to pay again. The app will show the result.",
      },
      succeeded: { title: "Payment received", message: "Thank you. Your receipt is in the app." },
      failed: {
        title: "Payment didn't go through",
        message: "Your balance is unchanged. You can try again in the app.",
      },
      reversed: {
        title: "Payment reversed",
        message: "It no longer counts toward your balance. The details are in the app.",
      },
    },
  },
  fil: {
    reference: "Reference number",
    continueToProvider: "Ituloy ang pagbabayad",
    returnToApp: "Bumalik sa app",
    states: {
      checkout: {
        title: "Binubuksan ang pagbabayad",
        message: "Kung walang mangyari, pindutin ang button sa ibaba.",
      },
      pending: {
        title: "Kinukumpirma namin ang bayad mo",
        message: "Hindi na kailangang magbayad ulit. Lalabas sa app ang resulta.",
      },
      succeeded: { title: "Natanggap ang bayad mo", message: "Salamat. Nasa app ang resibo mo." },
      failed: {
        title: "Hindi natuloy ang bayad",
        message: "Hindi nagbago ang balanse mo. Puwede kang sumubok ulit sa app.",
      },
      reversed: {
        title: "Binawi ang bayad",
        message: "Hindi na ito kasama sa balanse mo. Nasa app ang mga detalye.",
      },
    },
  },
};
