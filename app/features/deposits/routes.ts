import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type DepositsParams = {
  DepositForm: undefined;
  Deposit: { id: string };
};

export const depositsScreens: Screens<DepositsParams> = {
  DepositForm: PlaceholderScreen,
  Deposit: PlaceholderScreen,
};
