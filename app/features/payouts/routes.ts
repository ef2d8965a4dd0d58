import type { Screens } from "../../navigation/params.ts";
import { PayoutFormScreen } from "./payout-form-screen.tsx";
import { PayoutScreen } from "./payout-screen.tsx";

export type PayoutsParams = {
  /** Without `depositId`, the payout is of the money owed to the customer. */
  PayoutForm: { depositId?: string };
  Payout: { id: string };
};

export const payoutsScreens: Screens<PayoutsParams> = {
  PayoutForm: PayoutFormScreen,
  Payout: PayoutScreen,
};
