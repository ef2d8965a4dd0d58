import { quoteLoan } from "@lending/core/loan/quote.ts";
import {
  checkMotoRequest,
  computeMinMotoDownPayment,
  type LoanRequest,
  MIN_MOTO_DOWN_PAYMENT_RATE,
  toLoanTerms,
} from "@lending/core/loan/request.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { Rate } from "@lending/core/rate.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDraftForm } from "../../runtime/use-draft.ts";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { MoneyField, readAmount } from "../../ui/form/money-field.tsx";
import { useDeferredValues } from "../../ui/form/use-deferred-values.ts";
import type { ValidationResult } from "../../ui/form/use-field.ts";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Caption } from "../../ui/text.tsx";
import { OfferGate } from "../products/offer-gate.tsx";
import { MOTORCYCLE_LOAN_DRAFT, type MotorcycleLoanValues } from "./drafts.ts";
import { MonthlyPaymentCard } from "./monthly-payment-card.tsx";
import { QuoteTotals } from "./quote-figures.tsx";
import { TermPicker } from "./term-picker.tsx";

export function MotorcycleLoanFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.product.moto")}>
      <OfferGate product="moto">
        {(offer) => <MotorcycleLoanForm monthlyRate={offer.monthlyRate} />}
      </OfferGate>
    </Screen>
  );
}

function MotorcycleLoanForm({ monthlyRate }: { monthlyRate: Rate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDraftForm(MOTORCYCLE_LOAN_DRAFT);
  const { control, handleSubmit, setValue, clearErrors } = form;
  const { priceText, downPaymentText } = useDeferredValues(form);
  // Not deferred, because the stepper counts from this value.
  const termMonths = useWatch({ control, name: "termMonths" });
  const price = readAmount(priceText);
  const quotedRequest = readValidRequest({ priceText, downPaymentText, termMonths }, monthlyRate);

  const submitForm = handleSubmit((values) => {
    const request = readValidRequest(values, monthlyRate);
    if (request) navigation.navigate("ApplicationReview", { product: "moto", request });
  });

  return (
    <ScreenBody footer={<Button requiresConnection label={t("common.continue")} onPress={submitForm} />}>
      <MoneyField
        control={control}
        name="priceText"
        label={t("applications.motoForm.price")}
        validate={validatePrice}
        autoFocus={priceText === ""}
        onChangeText={() => clearErrors("downPaymentText")}
      />
      <MoneyField
        control={control}
        name="downPaymentText"
        label={t("loans.terms.downPayment")}
        hint={
          price
            ? t("applications.motoForm.leastAmount", {
                rate: MIN_MOTO_DOWN_PAYMENT_RATE,
                amount: computeMinMotoDownPayment(price),
              })
            : t("applications.motoForm.leastRate", { rate: MIN_MOTO_DOWN_PAYMENT_RATE })
        }
        validate={validateDownPayment}
      />
      <TermPicker termMonths={termMonths} onChange={(value) => setValue("termMonths", value)} />
      {quotedRequest ? (
        <MonthlyPaymentCard label={t("applications.motoForm.estimate")} request={quotedRequest}>
          <QuoteTotals
            quote={quoteLoan(toLoanTerms(quotedRequest))}
            downPayment={quotedRequest.downPayment}
          />
        </MonthlyPaymentCard>
      ) : (
        <Card background="sunken">
          <Caption>{t("applications.motoForm.estimateHint", { rate: monthlyRate })}</Caption>
        </Card>
      )}
    </ScreenBody>
  );
}

/** Refuses a price that no down payment makes valid. */
function validatePrice(amount: Centavos, { termMonths }: MotorcycleLoanValues): ValidationResult {
  return checkMotoRequest({ amount, downPayment: computeMinMotoDownPayment(amount), termMonths });
}

function validateDownPayment(downPayment: Centavos, values: MotorcycleLoanValues): ValidationResult {
  const amount = readAmount(values.priceText);
  if (amount === undefined || validatePrice(amount, values)) return undefined;
  return checkMotoRequest({ amount, downPayment, termMonths: values.termMonths });
}

function readValidRequest(values: MotorcycleLoanValues, monthlyRate: Rate): LoanRequest | undefined {
  const amount = readAmount(values.priceText);
  const downPayment = readAmount(values.downPaymentText);
  if (amount === undefined || downPayment === undefined) return undefined;
  const request: LoanRequest = {
    product: "moto",
    amount,
    downPayment,
    termMonths: values.termMonths,
    monthlyRate,
  };
  return checkMotoRequest(request) ? undefined : request;
}
