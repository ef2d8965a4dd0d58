import type { LoanRequest } from "@lending/core/loan/request.ts";
import type { Screens } from "../../navigation/params.ts";
import { ApplicationScreen } from "./application-screen.tsx";
import type { LoanSelection } from "./loan-selection.ts";
import { MotorcycleLoanFormScreen } from "./motorcycle-loan-form-screen.tsx";
import { ProductLoanFormScreen } from "./product-loan-form-screen.tsx";
import { ReviewScreen } from "./review-screen.tsx";
import { StoreSearchScreen } from "./store-search-screen.tsx";

export type ApplicationsParams = {
  ProductLoanForm: undefined;
  StoreSearch: { request: LoanRequest };
  MotorcycleLoanForm: undefined;
  ApplicationReview: LoanSelection | { product: "credit" };
  Application: { id: string };
};

export const applicationsScreens: Screens<ApplicationsParams> = {
  ProductLoanForm: ProductLoanFormScreen,
  StoreSearch: StoreSearchScreen,
  MotorcycleLoanForm: MotorcycleLoanFormScreen,
  ApplicationReview: ReviewScreen,
  Application: ApplicationScreen,
};
