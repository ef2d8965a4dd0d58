import type { RepaymentRequest } from "@lending/core/api/repayments.ts";
import { formatAmount } from "@lending/core/money-text.ts";
import { type Centavos, getMinAmount } from "@lending/core/money.ts";
import { MIN_PAYMENT, type PaymentAmountRefusal } from "@lending/core/payment.ts";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { StackParams } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { Choice, type ChoiceOption } from "../../ui/choice.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { MoneyField, readAmount } from "../../ui/form/money-field.tsx";
import { useDeferredValues } from "../../ui/form/use-deferred-values.ts";
import { Stack } from "../../ui/layout.tsx";
import { Money } from "../../ui/money.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Caption } from "../../ui/text.tsx";
import type { Checkout } from "./use-checkout.ts";

const OTHER_KIND = "other";

/** The props of each product's wrapper around `RepayForm`. */
export interface RepayProps {
  params: StackParams["Repay"];
  checkout: Checkout;
}

interface AmountOption {
  kind: string;
  amount: Centavos;
  label: string;
  /** The consequence of paying `amount`. */
  description: string;
}

interface RepayFormProps {
  /** Says which account is being paid. */
  subtitle: string;
  options: AmountOption[];
  /** Selects its option, or else fills in the other amount. */
  proposedAmount: Centavos;
  payoff: Centavos;
  target: Omit<RepaymentRequest, "amount">;
  checkout: Checkout;
  checkAmount: (amount: Centavos) => PaymentAmountRefusal | undefined;
  /** The preview in one line. It stays visible above the field while the keyboard hides the rest. */
  summarizePreview: (amount: Centavos) => string;
  renderPreview: (amount: Centavos) => ReactNode;
}

export function RepayForm({
  subtitle,
  options,
  proposedAmount,
  payoff,
  target,
  checkout,
  checkAmount,
  summarizePreview,
  renderPreview,
}: RepayFormProps): ReactNode {
  const { t } = useTranslation();
  const proposedOption = options.find((option) => option.amount === proposedAmount);
  // Until the customer chooses, the selection follows the proposal, which a refetch can change.
  const [chosenKind, setChosenKind] = useState<string>();
  const selectedOption = chosenKind ? options.find(({ kind }) => kind === chosenKind) : proposedOption;
  const form = useForm({
    defaultValues: { amountText: proposedOption ? "" : formatAmount(proposedAmount) },
  });
  const { control, handleSubmit } = form;
  const previewAmount = readPayableAmount(useDeferredValues(form).amountText);
  const isPayable = previewAmount !== undefined;
  const minimum = getMinAmount(MIN_PAYMENT, payoff);

  function readPayableAmount(amountText: string): Centavos | undefined {
    const amount = selectedOption ? selectedOption.amount : readAmount(amountText);
    return amount === undefined || checkAmount(amount) ? undefined : amount;
  }

  const submitPayment = handleSubmit(({ amountText }) => {
    const amount = readPayableAmount(amountText);
    if (amount !== undefined) checkout.startCheckout({ ...target, amount });
  });

  const choices: ChoiceOption<string>[] = options.map((option) => ({
    ...option,
    value: option.kind,
    trailing: <Money amount={option.amount} />,
  }));
  if (payoff > minimum || !selectedOption)
    choices.push({ value: OTHER_KIND, label: t("repayments.other.label") });

  return (
    <ScreenBody
      footer={
        <Button
          label={isPayable ? t("repayments.payAmount", { amount: previewAmount }) : t("repayments.pay")}
          requiresConnection
          isBusy={checkout.isStarting}
          onPress={submitPayment}
        />
      }
    >
      <Stack>
        <Caption>{subtitle}</Caption>
        <Choice
          label={t("repayments.amountQuestion")}
          options={choices}
          value={selectedOption?.kind ?? OTHER_KIND}
          onChange={setChosenKind}
        />
        {!selectedOption && (
          <MoneyField
            control={control}
            name="amountText"
            label={t("repayments.other.fieldLabel")}
            hint={
              isPayable ? summarizePreview(previewAmount) : t("repayments.other.hint", { minimum, payoff })
            }
            validate={checkAmount}
            autoFocus={chosenKind === OTHER_KIND}
          />
        )}
      </Stack>
      <ErrorNotice error={checkout.error} onRetry={submitPayment} />
      {isPayable && renderPreview(previewAmount)}
      <Caption>{t("repayments.onTimeNote")}</Caption>
    </ScreenBody>
  );
}
