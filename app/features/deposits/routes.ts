import type { DepositTerms } from "@lending/core/deposit/terms.ts";
import type { Screens } from "../../navigation/params.ts";
import { DepositFormScreen } from "./deposit-form-screen.tsx";
import { DepositReviewScreen } from "./deposit-review-screen.tsx";
import { DepositScreen } from "./deposit-screen.tsx";
import { EarlyWithdrawalScreen } from "./early-withdrawal-screen.tsx";

export type DepositsParams = {
  DepositForm: undefined;
  DepositReview: Pick<DepositTerms, "principal" | "termMonths">;
  Deposit: { id: string };
  EarlyWithdrawal: { id: string };
};

export const depositsScreens: Screens<DepositsParams> = {
  DepositForm: DepositFormScreen,
  DepositReview: DepositReviewScreen,
  Deposit: DepositScreen,
  EarlyWithdrawal: EarlyWithdrawalScreen,
};
