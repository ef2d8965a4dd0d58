import type { StatementDetail } from "@lending/core/api/credit-line.ts";
import { negateAmount } from "@lending/core/money.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import { ListCard } from "../../ui/card.tsx";
import { Section } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Money } from "../../ui/money.tsx";
import { TransactionRow } from "./transaction-row.tsx";

export function StatementEntries({ statement }: { statement: StatementDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <>
      <EntrySection title={t("creditLine.purchases")}>
        {statement.purchases.map((purchase) => (
          <TransactionRow key={purchase.id} transaction={purchase} />
        ))}
      </EntrySection>
      <EntrySection title={t("creditLine.statement.refunds")}>
        {statement.refunds.map((refund) => (
          <ListRow
            key={refund.id}
            title={refund.storeName}
            subtitle={format.day(refund.day)}
            trailing={<Money amount={negateAmount(refund.amount)} />}
            onPress={() => navigation.navigate("CreditTransaction", { id: refund.creditTxnId })}
          />
        ))}
      </EntrySection>
      <EntrySection title={t("creditLine.statement.payments")}>
        {statement.payments.map((payment) => (
          <ListRow
            key={payment.id}
            title={format.day(payment.day)}
            trailing={<Money amount={negateAmount(payment.amount)} />}
            onPress={() => navigation.navigate("Repayment", { id: payment.id })}
          />
        ))}
      </EntrySection>
    </>
  );
}

function EntrySection({ title, children }: { title: string; children: ReactElement[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>{children}</ListCard>
    </Section>
  );
}
