import type { Repayment } from "@lending/core/api/repayments.ts";
import { useTranslation } from "react-i18next";
import { invalidateResources } from "../../api/query-client.ts";
import { useDevice, useSession } from "../../runtime/contexts.ts";
import { useStoredValue } from "../../runtime/use-stored-value.ts";
import { showToast } from "../../ui/toast.tsx";

/** The repayment whose payment page is open. It is stored, since the system may kill the app behind the page. */
export function useOpenRepaymentId(): ReturnType<typeof useStoredValue<string>> {
  return useStoredValue<string>("openRepaymentId");
}

/** Closing the page cancels nothing: the customer may have paid, or be about to in an e-wallet's own app. */
export function useOpenPaymentPage(): (repayment: Repayment) => Promise<void> {
  const { t } = useTranslation();
  const { paymentBrowser, crashReporter } = useDevice();
  const { queryClient } = useSession();
  const [, setOpenRepaymentId] = useOpenRepaymentId();
  return async ({ id, checkoutUrl }) => {
    setOpenRepaymentId(id);
    try {
      await paymentBrowser.openCheckout(checkoutUrl);
    } catch (error) {
      crashReporter.reportError(error);
      showToast("error", t("repayments.browserFailed"));
    }
    setOpenRepaymentId(undefined);
    await invalidateResources(queryClient, ["repayments"]);
  };
}
