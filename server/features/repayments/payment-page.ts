import type { Context } from "../../context.ts";

export async function renderPaymentPage(
  _context: Context,
  _repaymentId: string,
  _options: { hasReturned: boolean },
): Promise<string> {
  throw new Error("unwritten");
}
