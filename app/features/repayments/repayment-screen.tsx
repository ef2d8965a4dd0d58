import type { Repayment } from "@lending/core/api/repayments.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Loaded } from "../../ui/loaded.tsx";
import { Screen } from "../../ui/screen.tsx";
import { FailedResult, ReversedResult } from "./failed-result.tsx";
import { PendingResult } from "./pending-result.tsx";
import { useRepayment } from "./queries.ts";
import { SucceededResult } from "./succeeded-result.tsx";
import { useResultEffects } from "./use-result-effects.ts";

const RESULTS = {
  pending: PendingResult,
  succeeded: SucceededResult,
  failed: FailedResult,
  reversed: ReversedResult,
};

export function RepaymentScreen({ route }: ScreenProps<"Repayment">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("repayments.resultTitle")}>
      <Loaded query={useRepayment(route.params.id)}>
        {(repayment) => <RepaymentResult key={repayment.id} repayment={repayment} />}
      </Loaded>
    </Screen>
  );
}

function RepaymentResult({ repayment }: { repayment: Repayment }): ReactNode {
  useResultEffects(repayment);
  const Result = RESULTS[repayment.status];
  return <Result repayment={repayment} />;
}
