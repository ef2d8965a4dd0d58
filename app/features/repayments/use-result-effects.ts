import type { Repayment } from "@lending/core/api/repayments.ts";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { invalidateResources } from "../../api/query-client.ts";
import { useSession } from "../../runtime/contexts.ts";
import { showToast } from "../../ui/toast.tsx";
import { useHome } from "../home/queries.ts";
import { ACCOUNT_RESOURCES } from "./queries.ts";
import { useOpenRepaymentId } from "./use-payment-page.ts";

/**
 * Reacts once when a repayment that the app knew as pending has its result. It refreshes the balances, which
 * a blocked socket would leave stale, and shows a failure's toast.
 */
export function useResultEffects({ id, status, failureReason }: Repayment): void {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const [openRepaymentId] = useOpenRepaymentId();
  const isPendingOnHome = useHome().data?.pendingRepayments.some((pending) => pending.id === id);
  const isAwaitingResult = useRef(status === "pending" || isPendingOnHome);
  // Behind the payment page, a toast would time out unseen.
  const isResultVisible = status !== "pending" && openRepaymentId !== id;

  useEffect(() => {
    if (!isResultVisible || !isAwaitingResult.current) return;
    isAwaitingResult.current = false;
    void invalidateResources(queryClient, [...ACCOUNT_RESOURCES, "home", "dues", "activity"]);
    if (status !== "failed") return;
    showToast(
      "error",
      t(failureReason === "cancelled" ? "repayments.toast.cancelled" : "repayments.toast.failed"),
    );
  }, [isResultVisible, status, failureReason, queryClient, t]);
}
