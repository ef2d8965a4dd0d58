import { account } from "../features/account/text.fil.ts";
import { activity } from "../features/activity/text.fil.ts";
import { applications } from "../features/applications/text.fil.ts";
import { auth } from "../features/auth/text.fil.ts";
import { creditLine } from "../features/credit-line/text.fil.ts";
import { deposits } from "../features/deposits/text.fil.ts";
import { home } from "../features/home/text.fil.ts";
import { kyc } from "../features/kyc/text.fil.ts";
import { loans } from "../features/loans/text.fil.ts";
import { notifications } from "../features/notifications/text.fil.ts";
import { payouts } from "../features/payouts/text.fil.ts";
import { products } from "../features/products/text.fil.ts";
import { raffle } from "../features/raffle/text.fil.ts";
import { repayments } from "../features/repayments/text.fil.ts";
import { common } from "./common.fil.ts";
import { refusals } from "./refusals.fil.ts";
import type { ENGLISH } from "./resources.en.ts";
import type { Translation } from "./translation.ts";

export const FILIPINO: Translation<typeof ENGLISH> = {
  common,
  refusals,
  account,
  activity,
  applications,
  auth,
  creditLine,
  deposits,
  home,
  kyc,
  loans,
  notifications,
  payouts,
  products,
  raffle,
  repayments,
};
