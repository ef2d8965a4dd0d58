import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type LoansParams = {
  Loan: { id: string };
};

export const loansScreens: Screens<LoansParams> = {
  Loan: PlaceholderScreen,
};
