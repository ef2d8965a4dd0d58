import type { CreditCode } from "@lending/core/api/credit-line.ts";
import { useStoredValue } from "../../runtime/use-stored-value.ts";

/** It omits the code itself, because stored values are not encrypted. */
export type CodeReference = Pick<CreditCode, "id" | "expiresAt">;

/** The last code that this phone requested. */
export function useLatestCode(): [CodeReference | undefined, (reference: CodeReference) => void] {
  return useStoredValue<CodeReference>("latestCreditCode");
}
