// An iframe over the app stands in for the phone's in-app browser. Unlike a popup, it is never blocked.
import type { PaymentBrowser } from "@lending/app/device.ts";
import type { ReactNode } from "react";
import { getState, setState, subscribeToState } from "./phone-state.ts";

const returnListeners = new Set<(repaymentId: string) => void>();

function closeCheckout(): void {
  setState({ checkoutUrl: null });
}

// Inside an iframe, the dev server replaces the return link with a page that posts this message.
addEventListener("message", ({ origin, data }: MessageEvent<{ repaymentId?: string } | null>) => {
  const { checkoutUrl } = getState();
  if (!checkoutUrl || origin !== new URL(checkoutUrl).origin || !data?.repaymentId) return;
  closeCheckout();
  for (const listener of returnListeners) listener(data.repaymentId);
});

export const paymentBrowser: PaymentBrowser = {
  openCheckout: (checkoutUrl) =>
    new Promise((resolve) => {
      setState({ checkoutUrl });
      const unsubscribe = subscribeToState(() => {
        if (getState().checkoutUrl) return;
        unsubscribe();
        resolve();
      });
    }),
  subscribeToReturns: (listener) => {
    returnListeners.add(listener);
    return () => returnListeners.delete(listener);
  },
};

export function CheckoutOverlay({ checkoutUrl }: { checkoutUrl: string }): ReactNode {
  return (
    <section className="checkout" role="dialog" aria-label="Payment browser">
      <header>
        <span>{new URL(checkoutUrl).host}</span>
        <button type="button" onClick={closeCheckout}>
          Close browser
        </button>
      </header>
      <iframe title="Payment page" src={checkoutUrl} />
    </section>
  );
}
