import type { AccountKind, RepaymentTarget } from "../../db/schema.generated.ts";

export const ACCOUNT_KIND_BY_TARGET: Record<RepaymentTarget, AccountKind> = {
  installment: "loan",
  statement: "credit_line",
  credit_line: "credit_line",
  deposit_funding: "deposit",
};
