import type { Offer, Offers } from "@lending/core/api/offers.ts";
import type { ProductType } from "@lending/core/api/schemas.ts";
import { MONTHLY_CASHBACK_CAP } from "@lending/core/credit-line/cashback.ts";
import { MAX_INTEREST_FREE_DAYS } from "@lending/core/credit-line/cycle.ts";
import { MINIMUM_DUE_FLOOR, MINIMUM_DUE_RATE } from "@lending/core/credit-line/statement.ts";
import { WITHHOLDING_TAX_RATE } from "@lending/core/deposit/quote.ts";
import {
  MAX_MOTO_TERM_MONTHS,
  MIN_MOTO_DOWN_PAYMENT_RATE,
  MIN_MOTO_TERM_MONTHS,
} from "@lending/core/loan/request.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import { Card } from "../../ui/card.tsx";
import { Divider } from "../../ui/layout.tsx";
import { Row } from "../../ui/row.tsx";
import { TermRow } from "../../ui/term-row.tsx";
import { Caption } from "../../ui/text.tsx";
import { getPlanKey } from "../applications/drafts.ts";
import { RepaymentTerms } from "../loans/repayment-terms.tsx";

export function OfferRates({ offers, product }: { offers: Offers; product: ProductType }): ReactNode {
  switch (product) {
    case "product":
      return offers.product && <ProductLoanRates offer={offers.product} />;
    case "credit":
      return offers.credit && <CreditRates offer={offers.credit} />;
    case "moto":
      return offers.moto && <MotorcycleLoanRates offer={offers.moto} />;
    case "deposit":
      return offers.deposit && <DepositRates offer={offers.deposit} />;
  }
}

function ProductLoanRates({ offer }: { offer: Offer<"product"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {offer.plans.map((plan) => (
        <TermRow
          key={getPlanKey(plan)}
          label={t("common.months", { count: plan.termMonths })}
          value={t("products.perMonth", { rate: plan.monthlyRate })}
          meaning={t("products.product.downPayment", { rate: plan.downPaymentRate })}
        />
      ))}
      <Caption>{t("products.product.rateNote")}</Caption>
      <Divider />
      <RepaymentTerms penaltyTerms={offer} />
    </Card>
  );
}

function MotorcycleLoanRates({ offer }: { offer: Offer<"moto"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <TermRow
        label={t("loans.terms.rate")}
        value={t("products.perMonth", { rate: offer.monthlyRate })}
        meaning={t("loans.terms.rateMeaning.moto")}
      />
      <TermRow
        label={t("loans.terms.downPayment")}
        value={t("products.moto.downPayment", { rate: MIN_MOTO_DOWN_PAYMENT_RATE })}
        meaning={t("products.moto.downPaymentMeaning")}
      />
      <TermRow
        label={t("loans.terms.term")}
        value={t("products.moto.term", { minimum: MIN_MOTO_TERM_MONTHS, maximum: MAX_MOTO_TERM_MONTHS })}
        meaning={t("products.moto.termMeaning")}
      />
      <RepaymentTerms penaltyTerms={offer} />
    </Card>
  );
}

export function CreditRates({ offer }: { offer: Offer<"credit"> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <TermRow
        label={t("products.credit.interestFree")}
        value={t("products.credit.interestFreeDays", { dayCount: MAX_INTEREST_FREE_DAYS })}
        meaning={t("products.credit.interestFreeMeaning")}
      />
      <TermRow
        label={t("products.credit.interest")}
        value={t("products.perMonth", { rate: offer.monthlyRate })}
        meaning={t("products.credit.interestMeaning")}
      />
      <TermRow
        label={t("creditLine.minimumDue")}
        value={format.percent(MINIMUM_DUE_RATE)}
        meaning={t("products.credit.minimumDueMeaning", { floor: MINIMUM_DUE_FLOOR })}
      />
      <TermRow
        label={t("creditLine.cashback")}
        value={format.percent(offer.cashbackRate)}
        meaning={t("products.credit.cashbackMeaning", { maximum: MONTHLY_CASHBACK_CAP })}
      />
      <TermRow
        label={t("products.credit.fees")}
        value={t("products.none")}
        meaning={t("products.credit.feesMeaning")}
      />
    </Card>
  );
}

function DepositRates({ offer }: { offer: Offer<"deposit"> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {offer.rates.map(({ termMonths, annualRate }) => (
        <Row
          key={termMonths}
          label={t("common.months", { count: termMonths })}
          value={t("products.perYear", { rate: annualRate })}
        />
      ))}
      <Divider />
      <TermRow
        label={t("products.deposit.tax")}
        value={format.percent(WITHHOLDING_TAX_RATE)}
        meaning={t("products.deposit.taxMeaning")}
      />
      <TermRow
        label={t("products.deposit.earlyRate")}
        value={t("products.perYear", { rate: offer.earlyWithdrawalRate })}
        meaning={t("products.deposit.earlyRateMeaning")}
      />
    </Card>
  );
}
