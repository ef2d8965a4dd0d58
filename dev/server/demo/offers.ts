import type { Issuer } from "@lending/core/api/offers.ts";
import { toRate } from "@lending/core/rate.ts";
import type { Database } from "@lending/server/db/database.ts";

const LENDER = {
  name: "Halimbawa Financing Corp. (fictional)",
  registrationNumber: "DEMO-SEC-0001",
  authorityNumber: "DEMO-CA-0001",
  complaintsContact: "complaints@halimbawa-financing.example",
};

const BANK = {
  name: "Halimbawa Rural Bank (fictional)",
  registrationNumber: "DEMO-SEC-0002",
  authorityNumber: "DEMO-BSP-0002",
  complaintsContact: "complaints@halimbawa-bank.example",
};

const SETTINGS = {
  motoMonthlyRate: toRate("0.015"),
  creditMonthlyRate: toRate("0.025"),
  cashbackRate: toRate("0.01"),
  penaltyRate: toRate("0.05"),
  penaltyGraceDays: 0,
  earlyWithdrawalRate: toRate("0.01"),
};

const PRODUCT_PLANS = [
  { termMonths: 3, downPaymentRate: toRate("0"), monthlyRate: toRate("0") },
  { termMonths: 6, downPaymentRate: toRate("0"), monthlyRate: toRate("0") },
  { termMonths: 12, downPaymentRate: toRate("0"), monthlyRate: toRate("0") },
  { termMonths: 6, downPaymentRate: toRate("0"), monthlyRate: toRate("0.01") },
  { termMonths: 18, downPaymentRate: toRate("0.1"), monthlyRate: toRate("0.01") },
  { termMonths: 24, downPaymentRate: toRate("0.2"), monthlyRate: toRate("0.0125") },
];

const DEPOSIT_RATES = [
  { termMonths: 6, annualRate: toRate("0.045") },
  { termMonths: 12, annualRate: toRate("0.05") },
  { termMonths: 24, annualRate: toRate("0.055") },
  { termMonths: 36, annualRate: toRate("0.0575") },
  { termMonths: 60, annualRate: toRate("0.06") },
];

/** Offers all four products in a newly migrated database. */
export async function seedOffers(db: Database): Promise<void> {
  const lenderId = await insertIssuer(db, LENDER);
  const bankId = await insertIssuer(db, BANK);
  await db
    .updateTable("ops.settings")
    .set({
      ...SETTINGS,
      productIssuerId: lenderId,
      motoIssuerId: lenderId,
      creditIssuerId: lenderId,
      depositIssuerId: bankId,
    })
    .execute();
  await db.insertInto("ops.productPlans").values(PRODUCT_PLANS).execute();
  await db.insertInto("ops.depositRates").values(DEPOSIT_RATES).execute();
}

async function insertIssuer(db: Database, issuer: Omit<Issuer, "id">): Promise<string> {
  const { id } = await db.insertInto("ops.issuers").values(issuer).returning("id").executeTakeFirstOrThrow();
  return id;
}
