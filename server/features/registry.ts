import type { Feature } from "../feature.ts";
import { activityFeature } from "./activity/feature.ts";
import { addressesFeature } from "./addresses/feature.ts";
import { applicationsFeature } from "./applications/feature.ts";
import { authFeature } from "./auth/feature.ts";
import { creditLineFeature } from "./credit-line/feature.ts";
import { creditLineProduct } from "./credit-line/product.ts";
import { customersFeature } from "./customers/feature.ts";
import { deletionFeature } from "./deletion/feature.ts";
import { depositsFeature } from "./deposits/feature.ts";
import { depositProduct } from "./deposits/product.ts";
import { documentsFeature } from "./documents/feature.ts";
import { healthFeature } from "./health/feature.ts";
import { homeFeature } from "./home/feature.ts";
import { kycFeature } from "./kyc/feature.ts";
import { ledgerFeature } from "./ledger/feature.ts";
import type { Products } from "./ledger/product.ts";
import { liveFeature } from "./live/feature.ts";
import { loansFeature } from "./loans/feature.ts";
import { loanProduct } from "./loans/product.ts";
import { notificationsFeature } from "./notifications/feature.ts";
import { offersFeature } from "./offers/feature.ts";
import { payoutsFeature } from "./payouts/feature.ts";
import { posFeature } from "./pos/feature.ts";
import { raffleFeature } from "./raffle/feature.ts";
import { repaymentsFeature } from "./repayments/feature.ts";
import { storesFeature } from "./stores/feature.ts";

export const features: Feature[] = [
  activityFeature,
  addressesFeature,
  applicationsFeature,
  authFeature,
  creditLineFeature,
  customersFeature,
  deletionFeature,
  depositsFeature,
  documentsFeature,
  healthFeature,
  homeFeature,
  kycFeature,
  ledgerFeature,
  liveFeature,
  loansFeature,
  notificationsFeature,
  offersFeature,
  payoutsFeature,
  posFeature,
  raffleFeature,
  repaymentsFeature,
  storesFeature,
];

export const products: Products = {
  loan: loanProduct,
  credit_line: creditLineProduct,
  deposit: depositProduct,
};
