import type { Context } from "../../context.ts";
import { createNotFoundError } from "../../refusal-error.ts";
import { ensureCheckout } from "./checkout.ts";
import { renderPageHtml } from "./payment-page-html.ts";

/**
 * The page needs no token, so it shows nothing but the amount and the reference.
 * `hasReturned` only chooses where it leads: the provider alone settles a payment.
 */
export async function renderPaymentPage(
  context: Context,
  repaymentId: string,
  { hasReturned }: { hasReturned: boolean },
): Promise<string> {
  await ensureCheckout(context, repaymentId);
  const { status, providerCheckoutUrl, ...details } = await context.db
    .selectFrom("repayments")
    .innerJoin("users", "users.id", "repayments.userId")
    .select(["status", "providerCheckoutUrl", "amount", "providerRef as reference", "language"])
    .where("repayments.id", "=", repaymentId)
    .executeTakeFirstOrThrow(createNotFoundError);

  if (status === "pending" && providerCheckoutUrl && !hasReturned) {
    return renderPageHtml({ ...details, state: "checkout", nextUrl: providerCheckoutUrl });
  }
  const appUrl = new URL(context.config.appReturnUrl);
  appUrl.searchParams.set("repaymentId", repaymentId);
  return renderPageHtml({ ...details, state: status, nextUrl: appUrl.href });
}
