import type { CreditTxn } from "@lending/core/api/credit-line.ts";
import { splitDay, toManilaDay } from "@lending/core/day.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import { Card } from "../../ui/card.tsx";
import { ExplainedRow } from "../../ui/explained.tsx";
import { Divider, Stack } from "../../ui/layout.tsx";
import { Money } from "../../ui/money.tsx";
import { Row } from "../../ui/row.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { describeCashback, describeInterestFreeDate } from "./explanations.ts";

export function TransactionDetails({ transaction }: { transaction: CreditTxn }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { storeName, amount, postedAt, interestFreeUntil, cashback, refunded } = transaction;
  const day = toManilaDay(new Date(postedAt));
  // `interestFreeUntil` is a due date, and every due date falls on the line's statement day.
  const statementDay = splitDay(interestFreeUntil).dayOfMonth;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{storeName}</Text>
        <Money variant="figure" amount={amount} />
        <Caption>{t("creditLine.transaction.postedAt", { day, postedAt })}</Caption>
      </Stack>
      <Divider />
      {refunded > 0 && <Row label={t("creditLine.transaction.refunded")} value={refunded} />}
      <ExplainedRow
        label={t("creditLine.cashback")}
        value={<Money isGain={cashback > 0} amount={cashback} />}
        explanation={describeCashback(t, transaction)}
      />
      <ExplainedRow
        label={t("creditLine.interestFreeUntil")}
        value={format.day(interestFreeUntil)}
        explanation={describeInterestFreeDate(t, day, statementDay)}
      />
    </Card>
  );
}
