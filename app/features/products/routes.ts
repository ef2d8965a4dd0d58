import type { ProductType } from "@lending/core/api/schemas.ts";
import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type ProductsParams = {
  Offer: { product: ProductType };
};

export const productsScreens: Screens<ProductsParams> = {
  Offer: PlaceholderScreen,
};
