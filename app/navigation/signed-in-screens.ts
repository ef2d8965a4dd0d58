import { accountScreens } from "../features/account/routes.ts";
import { applicationsScreens } from "../features/applications/routes.ts";
import type { AuthParams } from "../features/auth/routes.ts";
import { creditLineScreens } from "../features/credit-line/routes.ts";
import { depositsScreens } from "../features/deposits/routes.ts";
import { homeScreens } from "../features/home/routes.ts";
import { kycScreens } from "../features/kyc/routes.ts";
import { loansScreens } from "../features/loans/routes.ts";
import { notificationsScreens } from "../features/notifications/routes.ts";
import { payoutsScreens } from "../features/payouts/routes.ts";
import { productsScreens } from "../features/products/routes.ts";
import { raffleScreens } from "../features/raffle/routes.ts";
import { repaymentsScreens } from "../features/repayments/routes.ts";
import type { Screens, StackParams } from "./params.ts";
import { Tabs } from "./tabs.tsx";

export const signedInScreens: Screens<Omit<StackParams, keyof AuthParams>> = {
  Tabs,
  ...accountScreens,
  ...applicationsScreens,
  ...creditLineScreens,
  ...depositsScreens,
  ...homeScreens,
  ...kycScreens,
  ...loansScreens,
  ...notificationsScreens,
  ...payoutsScreens,
  ...productsScreens,
  ...raffleScreens,
  ...repaymentsScreens,
};
