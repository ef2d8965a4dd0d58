import { openAuthSessionAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";
import type { PaymentBrowser } from "../device.ts";
import { parseReturnLink, RETURN_URL } from "./return-link.ts";

export function createPaymentBrowser(): PaymentBrowser {
  const listeners = new Set<(repaymentId: string) => void>();
  // The link that relaunches the app arrives before any screen has subscribed.
  let undeliveredId: string | undefined;

  function deliverReturn(): void {
    const repaymentId = undeliveredId;
    if (!repaymentId || listeners.size === 0) return;
    undeliveredId = undefined;
    for (const listener of listeners) listener(repaymentId);
  }

  function handleLink(url: string): void {
    undeliveredId = parseReturnLink(url);
    deliverReturn();
  }

  Linking.addEventListener("url", ({ url }) => handleLink(url));
  void Linking.getInitialURL().then((url) => {
    if (url) handleLink(url);
  });

  return {
    openCheckout: async (checkoutUrl) => {
      // An ephemeral session skips the iOS "wants to sign in" alert, and keeps no cookies.
      const result = await openAuthSessionAsync(checkoutUrl, RETURN_URL, { preferEphemeralSession: true });
      // iOS passes the link to the session alone. Android also passes it to Linking.
      if (Platform.OS === "ios" && result.type === "success") handleLink(result.url);
    },
    subscribeToReturns: (listener) => {
      listeners.add(listener);
      deliverReturn();
      return () => listeners.delete(listener);
    },
  };
}
