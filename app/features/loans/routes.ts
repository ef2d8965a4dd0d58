import type { Screens } from "../../navigation/params.ts";
import { LoanScreen } from "./loan-screen.tsx";

export type LoansParams = {
  Loan: { id: string };
};

export const loansScreens: Screens<LoansParams> = {
  Loan: LoanScreen,
};
