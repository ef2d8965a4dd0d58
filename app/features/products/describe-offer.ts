import type { Offers } from "@lending/core/api/offers.ts";
import type { ProductType } from "@lending/core/api/schemas.ts";
import { MAX_INTEREST_FREE_DAYS } from "@lending/core/credit-line/cycle.ts";
import { MAX_CREDIT_LIMIT } from "@lending/core/credit-line/purchase.ts";
import { MIN_DEPOSIT } from "@lending/core/deposit/terms.ts";
import {
  MAX_MOTO_TERM_MONTHS,
  MAX_PRODUCT_FINANCED,
  MIN_MOTO_DOWN_PAYMENT_RATE,
} from "@lending/core/loan/request.ts";
import { type Rate, toRatio } from "@lending/core/rate.ts";
import type { TFunction } from "i18next";

/** The product's fixed limits in a sentence. */
export function describeProduct(t: TFunction, product: ProductType): string {
  switch (product) {
    case "product":
      return t("products.product.summary", { maximum: MAX_PRODUCT_FINANCED });
    case "credit":
      return t("products.credit.summary", { maximum: MAX_CREDIT_LIMIT, dayCount: MAX_INTEREST_FREE_DAYS });
    case "moto":
      return t("products.moto.summary", {
        downPaymentRate: MIN_MOTO_DOWN_PAYMENT_RATE,
        monthCount: MAX_MOTO_TERM_MONTHS,
      });
    case "deposit":
      return t("products.deposit.summary", { minimum: MIN_DEPOSIT });
  }
}

/** Each product's best rate today, or undefined if the product is not offered. */
export function describeBestRates(
  t: TFunction,
  { product, credit, moto, deposit }: Offers,
): Record<ProductType, string | undefined> {
  const lowestPlanRate = product?.plans
    .map((plan) => plan.monthlyRate)
    .sort(compareRates)
    .at(0);
  const highestDepositRate = deposit?.rates
    .map((term) => term.annualRate)
    .sort(compareRates)
    .at(-1);
  return {
    product: lowestPlanRate && t("products.product.highlight", { rate: lowestPlanRate }),
    credit: credit ? t("products.credit.highlight", { rate: credit.cashbackRate }) : undefined,
    moto: moto ? t("products.moto.highlight", { rate: moto.monthlyRate }) : undefined,
    deposit: highestDepositRate && t("products.deposit.highlight", { rate: highestDepositRate }),
  };
}

function compareRates(left: Rate, right: Rate): number {
  return Number(toRatio(left).numerator - toRatio(right).numerator);
}
