import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { AccountParams } from "../features/account/routes.ts";
import type { ApplicationsParams } from "../features/applications/routes.ts";
import type { AuthParams } from "../features/auth/routes.ts";
import type { CreditLineParams } from "../features/credit-line/routes.ts";
import type { DepositsParams } from "../features/deposits/routes.ts";
import type { HomeParams } from "../features/home/routes.ts";
import type { KycParams } from "../features/kyc/routes.ts";
import type { LoansParams } from "../features/loans/routes.ts";
import type { NotificationsParams } from "../features/notifications/routes.ts";
import type { PayoutsParams } from "../features/payouts/routes.ts";
import type { ProductsParams } from "../features/products/routes.ts";
import type { RaffleParams } from "../features/raffle/routes.ts";
import type { RepaymentsParams } from "../features/repayments/routes.ts";

export type TabParams = Record<"Home" | "Products" | "Activity" | "Account", undefined>;

/** Every route of the stack and its params, which each feature declares in its routes.ts. */
export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  ApplicationsParams &
  AuthParams &
  CreditLineParams &
  DepositsParams &
  HomeParams &
  KycParams &
  LoansParams &
  NotificationsParams &
  PayoutsParams &
  ProductsParams &
  RaffleParams &
  RepaymentsParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** The component for each route of a feature. */
export type Screens<Params> = {
  [Name in keyof Params & keyof StackParams]: ComponentType<ScreenProps<Name>>;
};

// Types `useNavigation()`.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
