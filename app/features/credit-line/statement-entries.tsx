import type { StatementDetail } from "@lending/core/api/credit-line.ts";
import { negateAmount } from "@lending/core/money.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "../../i18n/use-format.ts";
import { Divider } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Money } from "../../ui/money.tsx";
import { Heading } from "../../ui/text.tsx";
import { SPACE } from "../../ui/tokens.ts";
import { VirtualList } from "../../ui/virtual-list.tsx";
import { TransactionRow } from "./transaction-row.tsx";

type Entry =
  | { kind: "purchase"; record: StatementDetail["purchases"][number] }
  | { kind: "refund"; record: StatementDetail["refunds"][number] }
  | { kind: "payment"; record: StatementDetail["payments"][number] };

const HEADING_KEYS = {
  purchase: "creditLine.purchases",
  refund: "creditLine.statement.refunds",
  payment: "creditLine.statement.payments",
} as const;

interface StatementEntriesProps {
  statement: StatementDetail;
  header: ReactNode;
  footer: ReactNode;
}

/** A screen body that lists the statement's purchases, refunds and payments, which can number hundreds. */
export function StatementEntries({ statement, header, footer }: StatementEntriesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <VirtualList
      items={listEntries(statement)}
      getKey={({ record }) => record.id}
      header={header}
      footer={footer}
      renderItem={(entry, previousEntry) => (
        <>
          {entry.kind === previousEntry?.kind ? (
            <Divider />
          ) : (
            <Heading style={styles.heading}>{t(HEADING_KEYS[entry.kind])}</Heading>
          )}
          <EntryRow {...entry} />
        </>
      )}
    />
  );
}

function listEntries({ purchases, refunds, payments }: StatementDetail): Entry[] {
  return [
    ...purchases.map((record): Entry => ({ kind: "purchase", record })),
    ...refunds.map((record): Entry => ({ kind: "refund", record })),
    ...payments.map((record): Entry => ({ kind: "payment", record })),
  ];
}

function EntryRow({ kind, record }: Entry): ReactNode {
  const format = useFormat();
  const navigation = useNavigation();
  switch (kind) {
    case "purchase":
      return <TransactionRow transaction={record} />;
    case "refund":
      return (
        <ListRow
          title={record.storeName}
          subtitle={format.day(record.day)}
          trailing={<Money amount={negateAmount(record.amount)} />}
          onPress={() => navigation.navigate("CreditTransaction", { id: record.creditTxnId })}
        />
      );
    case "payment":
      return (
        <ListRow
          title={format.day(record.day)}
          trailing={<Money amount={negateAmount(record.amount)} />}
          onPress={() => navigation.navigate("Repayment", { id: record.id })}
        />
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
});
