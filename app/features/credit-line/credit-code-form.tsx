import type { CreditLine } from "@lending/core/api/credit-line.ts";
import { computeCashback } from "@lending/core/credit-line/cashback.ts";
import { getInterestFreeUntil } from "@lending/core/credit-line/cycle.ts";
import { checkPurchase } from "@lending/core/credit-line/purchase.ts";
import { type Centavos, ZERO } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useToday } from "../../api/use-server-time.ts";
import { useFormat } from "../../i18n/use-format.ts";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { ExplainedRow } from "../../ui/explained.tsx";
import { MoneyField, readAmount } from "../../ui/form/money-field.tsx";
import { useDeferredValues } from "../../ui/form/use-deferred-values.ts";
import { Stack } from "../../ui/layout.tsx";
import { Money } from "../../ui/money.tsx";
import { Row } from "../../ui/row.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Caption } from "../../ui/text.tsx";
import { describeInterestFreeDate } from "./explanations.ts";
import { useCreateCreditCode } from "./queries.ts";
import { useCodeUnlock } from "./use-code-unlock.ts";
import { useLatestCode } from "./use-latest-code.ts";

interface CreditCodeFormProps {
  line: CreditLine;
  onIssued: (codeId: string) => void;
}

export function CreditCodeForm({ line, onIssued }: CreditCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { amountText: "" } });
  const { control, handleSubmit, formState } = form;
  const previewAmount = readAmount(useDeferredValues(form).amountText) ?? ZERO;
  const createCode = useCreateCreditCode();
  const requestUnlock = useCodeUnlock();
  const [, setLatestCode] = useLatestCode();

  const submitAmount = handleSubmit(async ({ amountText }) => {
    const amount = readAmount(amountText);
    if (amount === undefined || !(await requestUnlock())) return;
    createCode.mutate(
      { body: { amount } },
      {
        onSuccess: ({ id, expiresAt }) => {
          setLatestCode({ id, expiresAt });
          onIssued(id);
        },
      },
    );
  });

  return (
    <ScreenBody
      footer={
        <Button
          label={t("creditLine.use.getCode")}
          requiresConnection
          isBusy={formState.isSubmitting || createCode.isPending}
          onPress={submitAmount}
        />
      }
    >
      <Stack gap="lg">
        <MoneyField
          control={control}
          name="amountText"
          label={t("creditLine.use.amount")}
          hint={t("creditLine.available", { available: line.available, limit: line.limit })}
          validate={(typedAmount) =>
            typedAmount === 0 ? t("creditLine.use.zeroAmount") : checkPurchase(line, typedAmount)
          }
          autoFocus
        />
        <ErrorNotice error={createCode.error} onRetry={submitAmount} />
        <PurchasePreview line={line} amount={previewAmount} />
        <Caption>{t("creditLine.use.howItWorks")}</Caption>
      </Stack>
    </ScreenBody>
  );
}

function PurchasePreview({ line, amount }: { line: CreditLine; amount: Centavos }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isAllowed = checkPurchase(line, amount) === undefined;
  const cashback = isAllowed ? computeCashback(amount, line.cashbackRate, line.cashbackThisMonth) : ZERO;
  return (
    <Card>
      <Stack gap="xs">
        <ExplainedRow
          label={t("creditLine.interestFreeUntil")}
          value={format.day(getInterestFreeUntil(today, line.statementDay))}
          explanation={describeInterestFreeDate(t, today, line.statementDay)}
        />
        <Caption>
          {t("creditLine.use.rateAfterwards", { rate: line.nextRate?.monthlyRate ?? line.monthlyRate })}
        </Caption>
      </Stack>
      {cashback > 0 && <Row label={t("creditLine.cashback")} value={<Money isGain amount={cashback} />} />}
    </Card>
  );
}
