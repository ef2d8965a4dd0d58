import { isDeepStrictEqual } from "node:util";

export interface Discrepancy {
  /** "account ID" or "customer ID". */
  subject: string;
  check: "position" | "product_rows" | "journal" | "repayments" | "payouts" | "cashback" | "inbox";
  detail: string;
}

/** One discrepancy for each key whose values differ. A missing key counts as zero. */
export function compareFigures(
  source: Omit<Discrepancy, "detail">,
  expected: Record<string, unknown>,
  actual: Record<string, unknown>,
): Discrepancy[] {
  return Object.keys({ ...expected, ...actual }).flatMap((key) => {
    const { [key]: expectedValue = 0 } = expected;
    const { [key]: actualValue = 0 } = actual;
    if (isDeepStrictEqual(expectedValue, actualValue)) return [];
    const detail = `${key}: expected ${JSON.stringify(expectedValue)}, found ${JSON.stringify(actualValue)}`;
    return { ...source, detail };
  });
}
