import type { ProductType } from "@lending/core/api/schemas.ts";
import type { StoreQuery } from "@lending/core/api/stores.ts";
import type { Screens } from "../../navigation/params.ts";
import { ApplicationHistoryScreen, DepositHistoryScreen, LoanHistoryScreen } from "./history-screens.tsx";
import { OfferScreen } from "./offer-screen.tsx";
import { PartnerStoresScreen } from "./partner-stores-screen.tsx";

export type ProductsParams = {
  Offer: { product: ProductType };
  PartnerStores: { accepts: NonNullable<StoreQuery["accepts"]> };
  LoanHistory: undefined;
  DepositHistory: undefined;
  ApplicationHistory: undefined;
};

export const productsScreens: Screens<ProductsParams> = {
  Offer: OfferScreen,
  PartnerStores: PartnerStoresScreen,
  LoanHistory: LoanHistoryScreen,
  DepositHistory: DepositHistoryScreen,
  ApplicationHistory: ApplicationHistoryScreen,
};
