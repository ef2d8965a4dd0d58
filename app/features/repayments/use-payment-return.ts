import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useDevice } from "../../runtime/contexts.ts";
import { useOpenRepaymentId } from "./use-payment-page.ts";

/** Shows a repayment's result for a return link, and at launch if the app was killed behind its payment page. */
export function usePaymentReturn(): void {
  const navigation = useNavigation();
  const { paymentBrowser } = useDevice();
  const [openRepaymentId, setOpenRepaymentId] = useOpenRepaymentId();

  const showInterruptedRepayment = useEffectEvent(() => {
    if (!openRepaymentId) return;
    setOpenRepaymentId(undefined);
    navigation.navigate("Repayment", { id: openRepaymentId });
  });

  useEffect(() => showInterruptedRepayment(), []);
  useEffect(
    () => paymentBrowser.subscribeToReturns((id) => navigation.navigate("Repayment", { id })),
    [paymentBrowser, navigation],
  );
}
