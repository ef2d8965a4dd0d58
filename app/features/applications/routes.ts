import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type ApplicationsParams = {
  ProductLoanForm: undefined;
  StoreSearch: undefined;
  MotorcycleLoanForm: undefined;
  ApplicationReview: { product: "product" | "moto" | "credit" };
  Application: { id: string };
};

export const applicationsScreens: Screens<ApplicationsParams> = {
  ProductLoanForm: PlaceholderScreen,
  StoreSearch: PlaceholderScreen,
  MotorcycleLoanForm: PlaceholderScreen,
  ApplicationReview: PlaceholderScreen,
  Application: PlaceholderScreen,
};
