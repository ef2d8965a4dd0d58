import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Screen } from "../../ui/screen.tsx";
import { LineRepay } from "./line-repay.tsx";
import { LoanRepay } from "./loan-repay.tsx";
import { usePendingRepayment } from "./queries.ts";
import { useCheckout } from "./use-checkout.ts";

export function RepayScreen({ navigation, route: { params } }: ScreenProps<"Repay">): ReactNode {
  const { t } = useTranslation();
  const checkout = useCheckout("replace");
  const pendingRepayment = usePendingRepayment(params.accountId);
  const earlierRepaymentId = checkout.isStarting ? undefined : pendingRepayment?.id;

  // A pending repayment is shown, with Continue and Cancel, before another is offered.
  useEffect(() => {
    if (earlierRepaymentId) navigation.replace("Repayment", { id: earlierRepaymentId });
  }, [earlierRepaymentId, navigation]);

  const Repay = params.product === "credit" ? LineRepay : LoanRepay;
  return (
    <Screen title={t(`repayments.title.${params.product}`)}>
      {!earlierRepaymentId && <Repay params={params} checkout={checkout} />}
    </Screen>
  );
}
