import { type PlanQuote, type ProductPlan, quotePlan } from "@lending/core/loan/product-plan.ts";
import { MAX_PRODUCT_FINANCED, MIN_FINANCED } from "@lending/core/loan/request.ts";
import { type Centavos, subtractAmounts, ZERO } from "@lending/core/money.ts";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode, useDeferredValue, useEffect } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDraftForm } from "../../runtime/use-draft.ts";
import { Button } from "../../ui/button.tsx";
import { ChoiceField } from "../../ui/form/choice-field.tsx";
import { MoneyField, readAmount } from "../../ui/form/money-field.tsx";
import type { ValidationResult } from "../../ui/form/use-field.ts";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { OfferGate } from "../products/offer-gate.tsx";
import { getPlanKey, PRODUCT_LOAN_DRAFT, type ProductLoanValues } from "./drafts.ts";
import { toPlanOption } from "./plan-option.tsx";

export function ProductLoanFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.product.product")}>
      <OfferGate product="product">{(offer) => <ProductLoanForm plans={offer.plans} />}</OfferGate>
    </Screen>
  );
}

function ProductLoanForm({ plans }: { plans: ProductPlan[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    control,
    handleSubmit,
    trigger,
    formState: { isSubmitted },
  } = useDraftForm(PRODUCT_LOAN_DRAFT);
  const [priceText, downPaymentText, planKey] = useWatch({
    control,
    name: ["priceText", "downPaymentText", "planKey"],
  });
  const excess = getExcessPrice(priceText);
  // Rendering every plan takes several frames on a slow phone, so the typed digit is shown first.
  const quotedPriceText = useDeferredValue(priceText);
  const quotedDownPaymentText = useDeferredValue(downPaymentText);

  // The fields are valid only in combination, and the form revalidates just the one that was edited.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, trigger, quotedPriceText, quotedDownPaymentText, planKey]);

  function quoteChosenPlan(values: ProductLoanValues): PlanQuote | undefined {
    const chosenPlan = plans.find((plan) => getPlanKey(plan) === values.planKey);
    return chosenPlan && quoteTypedAmounts(chosenPlan, values);
  }

  function validatePrice(_price: Centavos, values: ProductLoanValues): ValidationResult {
    const planQuote = quoteChosenPlan(values);
    return planQuote && "refusal" in planQuote ? planQuote.refusal : undefined;
  }

  const submitForm = handleSubmit((values) => {
    const planQuote = quoteChosenPlan(values);
    if (!planQuote || "refusal" in planQuote) return;
    const { request } = planQuote;
    if (values.store)
      navigation.navigate("ApplicationReview", { product: "product", request, store: values.store });
    else navigation.navigate("StoreSearch", { request });
  });

  return (
    <ScreenBody footer={<Button requiresConnection label={t("common.continue")} onPress={submitForm} />}>
      <MoneyField
        control={control}
        name="priceText"
        label={t("applications.productForm.price")}
        hint={t("applications.productForm.priceHint", {
          minimum: MIN_FINANCED,
          maximum: MAX_PRODUCT_FINANCED,
        })}
        validate={validatePrice}
        autoFocus={priceText === ""}
      />
      {excess !== undefined && (
        <MoneyField
          isOptional
          control={control}
          name="downPaymentText"
          label={t("applications.productForm.downPayment")}
          hint={t("applications.productForm.downPaymentHint", { excess })}
        />
      )}
      <PlanField
        control={control}
        plans={plans}
        priceText={quotedPriceText}
        downPaymentText={quotedDownPaymentText}
      />
    </ScreenBody>
  );
}

interface PlanFieldProps extends Pick<ProductLoanValues, "priceText" | "downPaymentText"> {
  control: Control<ProductLoanValues>;
  plans: ProductPlan[];
}

const PlanField = memo(function PlanField({
  control,
  plans,
  priceText,
  downPaymentText,
}: PlanFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceField
      control={control}
      name="planKey"
      label={t("applications.productForm.plan")}
      hint={readAmount(priceText) === undefined ? t("applications.productForm.planHint") : undefined}
      requiredMessage={t("applications.productForm.planRequired")}
      options={plans.map((plan) =>
        toPlanOption(t, plan, quoteTypedAmounts(plan, { priceText, downPaymentText })),
      )}
    />
  );
});

/** The part of the price that cannot be financed, if there is one. */
function getExcessPrice(priceText: string): Centavos | undefined {
  const price = readAmount(priceText) ?? ZERO;
  return price > MAX_PRODUCT_FINANCED ? subtractAmounts(price, MAX_PRODUCT_FINANCED) : undefined;
}

function quoteTypedAmounts(
  plan: ProductPlan,
  { priceText, downPaymentText }: Pick<ProductLoanValues, "priceText" | "downPaymentText">,
): PlanQuote | undefined {
  const price = readAmount(priceText);
  if (price === undefined) return undefined;
  const isDownPaymentShown = getExcessPrice(priceText) !== undefined;
  return quotePlan(plan, price, isDownPaymentShown ? readAmount(downPaymentText) : undefined);
}
