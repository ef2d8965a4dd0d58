import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type RepaymentsParams = {
  Repay: {
    product: "product" | "moto" | "credit";
    accountId: string;
    /** Proposes the sum through this installment of a loan. */
    installmentId?: string;
    /** Preselects paying off today. */
    isPayoff?: boolean;
  };
  Repayment: { id: string };
};

export const repaymentsScreens: Screens<RepaymentsParams> = {
  Repay: PlaceholderScreen,
  Repayment: PlaceholderScreen,
};
