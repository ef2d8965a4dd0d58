import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type CreditLineParams = {
  CreditLine: undefined;
  UseCredit: undefined;
  CreditCode: { id: string };
  CreditTransaction: { id: string };
  Statement: { id: string };
};

export const creditLineScreens: Screens<CreditLineParams> = {
  CreditLine: PlaceholderScreen,
  UseCredit: PlaceholderScreen,
  CreditCode: PlaceholderScreen,
  CreditTransaction: PlaceholderScreen,
  Statement: PlaceholderScreen,
};
