import type { Screens } from "../../navigation/params.ts";
import { CreditCodeScreen } from "./credit-code-screen.tsx";
import { CreditLineScreen } from "./credit-line-screen.tsx";
import { CreditTermsScreen } from "./credit-terms-screen.tsx";
import { StatementScreen } from "./statement-screen.tsx";
import { StatementsScreen } from "./statements-screen.tsx";
import { TransactionScreen } from "./transaction-screen.tsx";
import { UseCreditScreen } from "./use-credit-screen.tsx";

/** Selects a line by `id` or, without one, the customer's newest line. */
export type LineParams = { id: string } | undefined;

export type CreditLineParams = {
  CreditLine: LineParams;
  UseCredit: LineParams;
  CreditTerms: LineParams;
  Statements: LineParams;
  CreditCode: { id: string };
  CreditTransaction: { id: string };
  Statement: { id: string };
};

export const creditLineScreens: Screens<CreditLineParams> = {
  CreditLine: CreditLineScreen,
  UseCredit: UseCreditScreen,
  CreditTerms: CreditTermsScreen,
  Statements: StatementsScreen,
  CreditCode: CreditCodeScreen,
  CreditTransaction: TransactionScreen,
  Statement: StatementScreen,
};
