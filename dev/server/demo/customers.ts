// The surnames are Filipino for "example", "make-believe" and the like.
import { toDay } from "@lending/core/day.ts";
import type { LoanRequest } from "@lending/core/loan/request.ts";
import { fromPesos, toCentavos, ZERO } from "@lending/core/money.ts";
import { toRate } from "@lending/core/rate.ts";
import type { History, HistoryEvent } from "./replay-history.ts";
import type { NewCustomer } from "./steps/customers.ts";
import { makePurchase, openCreditLine, openDeposit, startLoan } from "./steps/products.ts";
import type { StoreCategory } from "./stores.ts";

export interface DemoCustomer extends NewCustomer {
  description: string;
  registeredDaysAgo: number;
  history?: History;
}

/** Six payments of ₱2,120.00. */
export const SIX_MONTH_LOAN: LoanRequest = {
  product: "product",
  amount: fromPesos(12_000),
  downPayment: ZERO,
  termMonths: 6,
  monthlyRate: toRate("0.01"),
};

const INTEREST_FREE_LOAN: LoanRequest = {
  product: "product",
  amount: fromPesos(23_988),
  downPayment: ZERO,
  termMonths: 12,
  monthlyRate: toRate("0"),
};

const MOTORCYCLE_LOAN: LoanRequest = {
  product: "moto",
  amount: fromPesos(82_900),
  downPayment: fromPesos(12_900),
  termMonths: 24,
  monthlyRate: toRate("0.015"),
};

const ONE_YEAR_DEPOSIT = { principal: fromPesos(50_000), termMonths: 12, annualRate: toRate("0.05") };

const ON_TIME_HISTORY: History = {
  paysUntilDaysAgo: 0,
  events: [
    { daysAgo: 364, runStep: (context) => startLoan(context, "phones", SIX_MONTH_LOAN) },
    { daysAgo: 260, runStep: (context) => openCreditLine(context, 50_000) },
    { daysAgo: 224, runStep: (context) => startLoan(context, "motorcycle", MOTORCYCLE_LOAN) },
    { daysAgo: 150, runStep: (context) => openDeposit(context, ONE_YEAR_DEPOSIT) },
    { daysAgo: 147, runStep: (context) => startLoan(context, "appliances", INTEREST_FREE_LOAN) },
    ...listPurchases(
      "groceries",
      { latestDaysAgo: 1, intervalDays: 19 },
      [
        284_550, 196_275, 331_040, 242_800, 178_925, 305_160, 221_735, 268_090, 189_450, 312_685, 254_320,
        207_915, 236_400,
      ],
    ),
    ...listPurchases(
      "pharmacy",
      { latestDaysAgo: 6, intervalDays: 47 },
      [64_825, 112_050, 38_900, 87_475, 52_300],
    ),
    ...listPurchases("hardware", { latestDaysAgo: 27, intervalDays: 88 }, [349_900, 128_500, 215_000]),
  ],
};

const OVERDUE_HISTORY: History = {
  paysUntilDaysAgo: 30,
  events: [
    { daysAgo: 103, runStep: (context) => startLoan(context, "computers", SIX_MONTH_LOAN) },
    { daysAgo: 68, runStep: (context) => openCreditLine(context, 20_000) },
    ...listPurchases("groceries", { latestDaysAgo: 45, intervalDays: 20 }, [318_450, 462_075]),
  ],
};

export const DEMO_CUSTOMERS: DemoCustomer[] = [
  {
    phone: "0900 111 1111",
    description: "Holds all four products, with a year of history",
    profile: {
      fullName: "Maria Halimbawa",
      birthDate: toDay("1991-03-14"),
      monthlyIncome: fromPesos(58_000),
    },
    kycStatus: "verified",
    registeredDaysAgo: 365,
    history: ON_TIME_HISTORY,
  },
  {
    phone: "0900 222 2222",
    description: "Overdue: a late installment and a frozen credit line",
    profile: { fullName: "Jose Kunwari", birthDate: toDay("1985-11-02"), employment: "self_employed" },
    kycStatus: "verified",
    registeredDaysAgo: 105,
    history: OVERDUE_HISTORY,
  },
  {
    phone: "0900 333 3333",
    description: "Verified, with no product yet",
    profile: { fullName: "Niña Sampol", birthDate: toDay("1998-07-23") },
    kycStatus: "verified",
    registeredDaysAgo: 7,
  },
  {
    phone: "0900 444 4444",
    description: "Awaits the operator's KYC review",
    profile: { fullName: "Paolo Ensayo", birthDate: toDay("2001-09-30"), monthlyIncome: fromPesos(22_000) },
    kycStatus: "pending",
    registeredDaysAgo: 0,
  },
];

/** Evenly spaced credit purchases. `centavoAmounts` is newest first. */
function listPurchases(
  category: StoreCategory,
  { latestDaysAgo, intervalDays }: { latestDaysAgo: number; intervalDays: number },
  centavoAmounts: number[],
): HistoryEvent[] {
  return centavoAmounts.map((amount, index) => ({
    daysAgo: latestDaysAgo + index * intervalDays,
    runStep: (context) => makePurchase(context, category, toCentavos(amount)),
  }));
}
