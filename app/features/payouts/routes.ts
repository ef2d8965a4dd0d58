import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type PayoutsParams = {
  PayoutForm: { depositId?: string };
  Payout: { id: string };
};

export const payoutsScreens: Screens<PayoutsParams> = {
  PayoutForm: PlaceholderScreen,
  Payout: PlaceholderScreen,
};
