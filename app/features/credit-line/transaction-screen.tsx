import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Stack } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { useTransaction } from "./queries.ts";
import { TransactionDetails } from "./transaction-details.tsx";

export function TransactionScreen({ route }: ScreenProps<"CreditTransaction">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("creditLine.transaction.title")}>
      <Loaded query={useTransaction(route.params.id)}>
        {(transaction) => (
          <ScreenBody>
            <Stack>
              <TransactionDetails transaction={transaction} />
              {transaction.refunded > 0 ? (
                <Notice
                  tone="positive"
                  title={t("creditLine.transaction.refundTitle", { amount: transaction.refunded })}
                  message={t("creditLine.transaction.refundMessage")}
                />
              ) : (
                <Notice tone="neutral" message={t("creditLine.transaction.howToReturn")} />
              )}
            </Stack>
          </ScreenBody>
        )}
      </Loaded>
    </Screen>
  );
}
