import type { Centavos } from "../money.ts";
import type { RouteTable } from "./route-spec.ts";

export type DeletionRefusal =
  | { code: "deletion_loan_balance"; amount: Centavos }
  | { code: "deletion_credit_balance"; amount: Centavos }
  | { code: "deletion_deposit_balance"; amount: Centavos }
  | { code: "deletion_money_owed"; amount: Centavos }
  | { code: "deletion_payment_pending" }
  | { code: "deletion_payout_pending" };

export const deletionRoutes = {
  "DELETE /me": {
    summary: "Delete the account, unless money is held, owed either way or in transit",
    auth: "customer",
  },
} satisfies RouteTable;
