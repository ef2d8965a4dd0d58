import type { Centavos } from "@lending/core/money.ts";
import type { Screens } from "../../navigation/params.ts";
import { RepayScreen } from "./repay-screen.tsx";
import { RepaymentScreen } from "./repayment-screen.tsx";

export type RepaymentsParams = {
  Repay: {
    product: "product" | "moto" | "credit";
    accountId: string;
    /** Preselects the sum through this installment of a loan. */
    installmentId?: string;
    /** Preselects paying off today. */
    isPayoff?: boolean;
    /** Preselects this amount, to repeat a failed payment. */
    amount?: Centavos;
  };
  Repayment: { id: string };
};

export const repaymentsScreens: Screens<RepaymentsParams> = {
  Repay: RepayScreen,
  Repayment: RepaymentScreen,
};
