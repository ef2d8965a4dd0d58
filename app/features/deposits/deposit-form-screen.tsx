import type { Offer } from "@lending/core/api/offers.ts";
import { type DepositQuote, quoteDeposit, WITHHOLDING_TAX_RATE } from "@lending/core/deposit/quote.ts";
import { checkDepositAmount, MIN_DEPOSIT } from "@lending/core/deposit/terms.ts";
import type { Centavos } from "@lending/core/money.ts";
import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../api/use-server-time.ts";
import { useDraftForm } from "../../runtime/use-draft.ts";
import { Button } from "../../ui/button.tsx";
import type { ChoiceOption } from "../../ui/choice.tsx";
import { ChoiceField } from "../../ui/form/choice-field.tsx";
import { MoneyField, readAmount } from "../../ui/form/money-field.tsx";
import { useDeferredValues } from "../../ui/form/use-deferred-values.ts";
import { Money } from "../../ui/money.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { OfferGate } from "../products/offer-gate.tsx";
import { DEPOSIT_DRAFT } from "./draft.ts";

export function DepositFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.product.deposit")}>
      <OfferGate product="deposit">{(offer) => <DepositForm offer={offer} />}</OfferGate>
    </Screen>
  );
}

function DepositForm({ offer }: { offer: Offer<"deposit"> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const form = useDraftForm(DEPOSIT_DRAFT);
  const { control, handleSubmit } = form;
  const quotedPrincipal = readPrincipal(useDeferredValues(form).principalText);

  const termOptions = offer.rates.map(({ termMonths, annualRate }) => ({
    value: termMonths,
    label: t("common.months", { count: termMonths }),
    ...(quotedPrincipal === undefined
      ? { description: t("deposits.perYear", { annualRate }) }
      : describeQuote(t, quoteDeposit({ principal: quotedPrincipal, termMonths, annualRate }, today))),
  }));

  const openReview = handleSubmit(({ principalText, termMonths }) => {
    const principal = readPrincipal(principalText);
    if (principal && termMonths) navigation.navigate("DepositReview", { principal, termMonths });
  });

  return (
    <ScreenBody footer={<Button label={t("common.continue")} onPress={openReview} />}>
      <MoneyField
        control={control}
        name="principalText"
        label={t("deposits.form.amount")}
        hint={t("deposits.form.amountHint", { minimum: MIN_DEPOSIT })}
        validate={checkDepositAmount}
      />
      <ChoiceField
        control={control}
        name="termMonths"
        label={t("deposits.form.term")}
        hint={t("deposits.form.termHint", { taxRate: WITHHOLDING_TAX_RATE })}
        requiredMessage={t("deposits.form.termRequired")}
        options={termOptions}
      />
    </ScreenBody>
  );
}

/** Undefined unless `text` is an amount that a deposit can hold. */
function readPrincipal(text: string): Centavos | undefined {
  const amount = readAmount(text);
  return amount === undefined || checkDepositAmount(amount) ? undefined : amount;
}

function describeQuote(
  t: TFunction,
  quote: DepositQuote,
): Pick<ChoiceOption<number>, "description" | "trailing"> {
  const { annualRate, maturesAt, grossInterest, tax, netInterest } = quote;
  return {
    description: t("deposits.form.quote", { annualRate, maturesAt, grossInterest, tax }),
    trailing: <Money isGain amount={netInterest} />,
  };
}
