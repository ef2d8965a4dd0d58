import { PAYOUT_DESTINATION } from "../../support/deposits.ts";
import type { AppDriver } from "./app-driver.ts";

/** Fills in the payout form with `PAYOUT_DESTINATION`, and confirms its review. */
export async function submitPayoutForm(app: AppDriver) {
  await app.fillField("Bank or e-wallet", PAYOUT_DESTINATION.institution);
  await app.fillField("Account or mobile number", PAYOUT_DESTINATION.accountNumber);
  await app.tapButton("Continue");
  await app.tapButton("Request payout");
}
