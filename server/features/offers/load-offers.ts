import type { Issuer, Offer, Offers } from "@lending/core/api/offers.ts";
import type { Rate } from "@lending/core/rate.ts";
import type { Selectable } from "kysely";
import type { Database } from "../../db/database.ts";
import type { OpsSettings } from "../../db/schema.generated.ts";
import { RefusalError } from "../../refusal-error.ts";

type RateColumn = Extract<keyof OpsSettings, `${string}Rate`>;

/** `validate_settings` guarantees the rates of each product that has ever had an issuer. Read no other rate. */
export function loadSettings(db: Database): Promise<Selectable<OpsSettings> & Record<RateColumn, Rate>> {
  return db
    .selectFrom("ops.settings")
    .selectAll()
    .$narrowType<Record<RateColumn, Rate>>()
    .executeTakeFirstOrThrow();
}

/** An account's issuer, which may no longer be the one that offers its product. */
export function loadIssuer(db: Database, issuerId: string): Promise<Issuer> {
  return db.selectFrom("ops.issuers").selectAll().where("id", "=", issuerId).executeTakeFirstOrThrow();
}

export async function loadOffers(db: Database): Promise<Offers> {
  const settings = await loadSettings(db);
  const issuers = await db.selectFrom("ops.issuers").selectAll().execute();
  const rates = await db.selectFrom("ops.depositRates").selectAll().orderBy("termMonths").execute();
  const plans = await db
    .selectFrom("ops.productPlans")
    .selectAll()
    .orderBy("termMonths")
    .orderBy("monthlyRate")
    .orderBy("downPaymentRate")
    .execute();

  function toOffer<Terms>(issuerId: string | null, terms: Terms): (Terms & { issuer: Issuer }) | null {
    const issuer = issuers.find(({ id }) => id === issuerId);
    return issuer ? { ...terms, issuer } : null;
  }

  const { penaltyRate, penaltyGraceDays, cashbackRate, earlyWithdrawalRate } = settings;
  const penaltyTerms = { penaltyRate, penaltyGraceDays };
  return {
    product: plans.length > 0 ? toOffer(settings.productIssuerId, { ...penaltyTerms, plans }) : null,
    moto: toOffer(settings.motoIssuerId, { ...penaltyTerms, monthlyRate: settings.motoMonthlyRate }),
    credit: toOffer(settings.creditIssuerId, { monthlyRate: settings.creditMonthlyRate, cashbackRate }),
    deposit: rates.length > 0 ? toOffer(settings.depositIssuerId, { rates, earlyWithdrawalRate }) : null,
  };
}

/** Refuses with `product_not_offered` if the product has no issuer, plans or rates. */
export async function loadOffer<Product extends keyof Offers>(
  db: Database,
  product: Product,
): Promise<Offer<Product>> {
  const offers = await loadOffers(db);
  const offer = offers[product];
  if (!offer) throw new RefusalError({ code: "product_not_offered" });
  return offer;
}
