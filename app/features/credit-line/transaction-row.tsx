import type { CreditTxn } from "@lending/core/api/credit-line.ts";
import { toManilaDay } from "@lending/core/day.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../ui/list-row.tsx";
import { Money } from "../../ui/money.tsx";
import { Caption } from "../../ui/text.tsx";

export function TransactionRow({ transaction }: { transaction: CreditTxn }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, storeName, amount, postedAt, interestFreeUntil, cashback, refunded } = transaction;
  return (
    <ListRow
      title={storeName}
      subtitle={t("creditLine.transaction.dates", {
        day: toManilaDay(new Date(postedAt)),
        interestFreeUntil,
      })}
      onPress={() => navigation.navigate("CreditTransaction", { id })}
      trailing={
        <>
          <Money amount={amount} />
          {cashback > 0 && <Money isGain variant="label" amount={cashback} />}
          {refunded > 0 && (
            <Caption>
              {t(
                refunded === amount
                  ? "creditLine.transaction.refunded"
                  : "creditLine.transaction.partlyRefunded",
              )}
            </Caption>
          )}
        </>
      }
    />
  );
}
