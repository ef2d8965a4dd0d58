export const refusals = {
  invalid_request: "Some details weren't accepted. Check what you entered and try again.",
  unauthorized: "You've been signed out. Sign in again to continue.",
  not_found: "We couldn't find this in your account. Go back and open it again.",
  request_too_large: "That's too large to send. Shorten the text or retake the photo.",
  idempotency_key_reused: "This was already sent with other details. Go back and start again.",
  rate_limited: "Too many requests. Try again in {{retryAfterSeconds, duration}}.",
  app_update_required:
    "This version is no longer supported. Install version {{minVersion}} or newer from your app store.",
  service_unavailable: "Our service is unavailable right now. Try again in a few minutes.",
  internal_error: "Something went wrong on our side. Please try again.",

  phone_empty: "Enter your mobile number.",
  phone_not_philippine: "Use a Philippine (+63) mobile number, like 0917 123 4567.",
  phone_invalid: "Check the number. It should look like 0917 123 4567.",
  otp_resend_too_soon: "We just sent a code. You can ask for another in {{retryAfterSeconds, duration}}.",
  otp_daily_limit:
    "This number has had all its codes for today. Try again in {{retryAfterSeconds, duration}}.",
  otp_wrong: "That code isn't right. Check our newest text. Tries left: {{attemptsLeft}}.",
  otp_expired: "That code has expired. Ask for a new one.",
  sign_in_locked: "Too many wrong codes. Try again in {{retryAfterSeconds, duration}}.",
  sms_unavailable: "We can't send texts at the moment. Try again in a few minutes.",
  location_blocked:
    "This is available only in the Philippines. If you're here now, check your location again. You can still view and repay.",

  kyc_required: "Verify your identity first, then apply.",
  kyc_not_verified: "This needs a verified identity. Check your verification in Account.",
  kyc_already_submitted: "We already have your details. Check your verification in Account.",
  name_invalid: "Enter your full name as it appears on your ID.",
  birth_date_invalid: "Enter a real date, as it appears on your ID.",
  under_age: "You must be {{minAge}} or older. Check your birth date.",
  photo_missing: "A photo didn't reach us. Take your ID photo and selfie again.",
  photo_unreadable: "We couldn't open that photo. Take it again.",
  photo_too_large: "That photo is over {{maxMegapixels}} megapixels. Take it again in the app.",
  photo_storage_unavailable: "We couldn't save your photo. Try again in a few minutes.",

  amount_empty: "Enter an amount.",
  amount_negative: "An amount can't be negative. Remove the minus sign.",
  amount_not_a_number: "Use digits only, like 1,500 or 1500.50.",
  amount_too_many_decimals: "Use at most two digits after the point. For thousands, use a comma: 1,500.",
  amount_misplaced_comma: "A comma is for thousands, like 1,500. For centavos, use a point: 1.50.",
  amount_too_large: "That amount is too large. Check for extra digits.",

  product_not_offered: "This product isn't offered right now. Check again another day.",
  term_not_offered: "That term is no longer offered. Choose another.",
  term_out_of_range: "Choose a term from {{minimumMonths}} to {{maximumMonths}} months.",
  rate_changed:
    "The rate has changed to {{offeredRate, percent}}. Review the new figures before you confirm.",
  down_payment_below_minimum:
    "Down payment is minimum {{minimumRate, percent}}. Enter {{minimum, money}} or more.",
  down_payment_over_maximum:
    "The smallest loan is {{minimumFinanced, limit}}. Enter a down payment of {{maximum, money}} or less.",
  financed_below_minimum:
    "The smallest loan is {{minimum, limit}}, and this is {{financed, money}}. Enter a higher price.",
  financed_over_maximum:
    "You can borrow up to {{maximum, limit}}, and this is {{financed, money}}. Lower the price or pay more down.",
  store_not_eligible: "That store doesn't take this loan. Choose another store.",
  application_already_open:
    "You already have an open application for this product. Finish or cancel it first.",
  application_closed: "This application has already ended. You can start a new one in Products.",

  line_already_open: "You already have a credit line. Open it from Home.",
  line_not_active: "Your credit line can't be used right now. Open it to see why.",
  line_has_balance: "Pay the remaining {{payoff, money}} before you close your credit line.",
  over_available: "You have {{available, money}} available. Enter that or less, or repay to free up credit.",

  deposit_below_minimum: "A time deposit starts at {{minimum, limit}}. Enter that or more.",
  deposit_over_maximum: "A time deposit holds up to {{maximum, limit}}. Enter that or less.",
  funding_amount_mismatch: "Fund this deposit with one payment of {{principal, money}}.",
  deposit_already_funded: "This deposit is already funded. Open it from Home to see it or withdraw.",
  nothing_to_withdraw: "This deposit has no money to withdraw. Open it to see its status.",

  nothing_to_pay: "There's nothing left to pay here.",
  payment_below_minimum: "Enter {{minimum, money}} or more.",
  payment_over_payoff: "{{payoff, money}} pays off everything. Enter that or less.",
  payment_provider_unavailable:
    "The payment service isn't answering. You weren't charged. Try again in a few minutes.",
  nothing_owed: "There's no money waiting for you. See Activity for your past payouts.",
  payout_already_requested: "You've already asked for this money. Follow the request in Activity.",

  loan_not_paid: "The certificate is ready once this loan is fully paid.",
  deposit_not_held: "A certificate is available only from funding until withdrawal.",

  deletion_loan_balance:
    "Your loans have {{amount, money}} left to pay. Pay them off, then delete your account.",
  deletion_credit_balance:
    "Your credit line has {{amount, money}} left to pay. Pay it off, then delete your account.",
  deletion_deposit_balance:
    "Your time deposits hold {{amount, money}}. Withdraw it, then delete your account.",
  deletion_money_owed: "We owe you {{amount, money}}. Request it from Home, then delete your account.",
  deletion_payment_pending: "A payment is still pending. Wait for its result or cancel it, then try again.",
  deletion_payout_pending: "A payout is still on its way to you. Try again once it arrives.",
} as const;
