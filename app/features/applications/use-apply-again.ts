import type { Application } from "@lending/core/api/applications.ts";
import { formatAmount } from "@lending/core/money-text.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { useStartApplication } from "../products/use-start-application.ts";
import { MOTORCYCLE_LOAN_DRAFT, PRODUCT_LOAN_DRAFT } from "./drafts.ts";
import { isLoanApplication, type LoanApplication } from "./loan-application.ts";

/** Opens the product's form, filled in from `application` unless the customer has another draft there. */
export function useApplyAgain(application: Application): () => void {
  const startApplication = useStartApplication();
  const drafts = { product: useDraft(PRODUCT_LOAN_DRAFT), moto: useDraft(MOTORCYCLE_LOAN_DRAFT) };

  function fillDraft({ product, amount, downPayment, termMonths, store }: LoanApplication): void {
    if (drafts[product].isStarted) return;
    const amounts = { priceText: formatAmount(amount), downPaymentText: formatAmount(downPayment) };
    if (product === "product") drafts.product.updateDraft({ ...amounts, store });
    else drafts.moto.updateDraft({ ...amounts, termMonths });
  }

  return () => {
    if (isLoanApplication(application)) fillDraft(application);
    startApplication(application.product);
  };
}
