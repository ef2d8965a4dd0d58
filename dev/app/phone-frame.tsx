import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Panel } from "./panel.tsx";
import { CheckoutOverlay } from "./payment-browser.tsx";
import { usePhoneState } from "./phone-state.ts";
import "./styles.css";

const MIN_WIDE_WINDOW_WIDTH = 760;

/** In a wide window, centres the app at phone width beside the panel. Otherwise the app fills the window. */
export function PhoneFrame({ apiUrl, children }: PropsWithChildren<{ apiUrl: string }>): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const checkoutUrl = usePhoneState((state) => state.checkoutUrl);
  return (
    <div className={isWide ? "page wide" : "page"}>
      <div className="phone">
        <div className="app" inert={checkoutUrl !== null}>
          {children}
        </div>
        {checkoutUrl && <CheckoutOverlay checkoutUrl={checkoutUrl} />}
      </div>
      {isWide && <Panel apiUrl={apiUrl} />}
    </div>
  );
}
