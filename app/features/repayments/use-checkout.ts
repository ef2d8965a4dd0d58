import type { Repayment, RepaymentRequest } from "@lending/core/api/repayments.ts";
import { StackActions, useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";
import { invalidateResources } from "../../api/query-client.ts";
import { useSession } from "../../runtime/contexts.ts";
import { ACCOUNT_RESOURCES, useStartRepayment } from "./queries.ts";
import { useOpenPaymentPage } from "./use-payment-page.ts";

export interface Checkout {
  startCheckout: (request: RepaymentRequest) => void;
  isStarting: boolean;
  error: Error | null;
}

/**
 * Starts a repayment, and opens the payment page over its result screen. Home can list the repayment as
 * pending before the request answers, so the calling component must stay mounted while `isStarting`.
 */
export function useCheckout(stackAction: "push" | "replace" = "push"): Checkout {
  const navigation = useNavigation();
  const { queryClient } = useSession();
  const openPaymentPage = useOpenPaymentPage();
  const { mutate: startRepayment, isPending, error } = useStartRepayment();

  function showRepayment(repayment: Repayment): void {
    navigation.dispatch(StackActions[stackAction]("Repayment", { id: repayment.id }));
    // A retry after a lost response can return a repayment that already has its result.
    if (repayment.status === "pending") void openPaymentPage(repayment);
  }

  function startCheckout(body: RepaymentRequest): void {
    Keyboard.dismiss();
    startRepayment(
      { body },
      {
        onSuccess: showRepayment,
        // A refusal means that the amount or the rate on screen is out of date.
        onError: () => void invalidateResources(queryClient, [...ACCOUNT_RESOURCES, "offers"]),
      },
    );
  }

  return { startCheckout, isStarting: isPending, error };
}
