import { account } from "../features/account/text.en.ts";
import { activity } from "../features/activity/text.en.ts";
import { applications } from "../features/applications/text.en.ts";
import { auth } from "../features/auth/text.en.ts";
import { creditLine } from "../features/credit-line/text.en.ts";
import { deposits } from "../features/deposits/text.en.ts";
import { home } from "../features/home/text.en.ts";
import { kyc } from "../features/kyc/text.en.ts";
import { loans } from "../features/loans/text.en.ts";
import { notifications } from "../features/notifications/text.en.ts";
import { payouts } from "../features/payouts/text.en.ts";
import { products } from "../features/products/text.en.ts";
import { raffle } from "../features/raffle/text.en.ts";
import { repayments } from "../features/repayments/text.en.ts";
import { common } from "./common.en.ts";
import { refusals } from "./refusals.en.ts";

export const ENGLISH = {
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
