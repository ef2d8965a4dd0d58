import type { refusals as english } from "./refusals.en.ts";
import type { Translation } from "./translation.ts";

export const refusals: Translation<typeof english> = {
  invalid_request: "May detalyeng hindi tinanggap. Suriin ang inilagay mo at subukan ulit.",
  unauthorized: "Na-sign out ka. Mag-sign in ulit para magpatuloy.",
  not_found: "Hindi namin ito makita sa account mo. Bumalik at buksan ito ulit.",
  request_too_large: "Masyado itong malaki para ipadala. Paikliin ang text o kumuha ulit ng litrato.",
  idempotency_key_reused: "Naipadala na ito nang may ibang detalye. Bumalik at magsimula ulit.",
  rate_limited: "Masyadong maraming request. Subukan ulit pagkalipas ng {{retryAfterSeconds, duration}}.",
  app_update_required:
    "Hindi na suportado ang bersyong ito. I-install ang bersyon {{minVersion}} o mas bago mula sa app store mo.",
  service_unavailable: "Hindi magamit ang serbisyo namin ngayon. Subukan ulit pagkalipas ng ilang minuto.",
  internal_error: "Nagkaproblema sa panig namin. Pakisubukan ulit.",

  phone_empty: "Ilagay ang mobile number mo.",
  phone_not_philippine: "Gumamit ng mobile number sa Pilipinas (+63), gaya ng 0917 123 4567.",
  phone_invalid: "Suriin ang numero. Dapat ay katulad ito ng 0917 123 4567.",
  otp_resend_too_soon:
    "Kakapadala lang namin ng code. Puwedeng humingi ulit pagkalipas ng {{retryAfterSeconds, duration}}.",
  otp_daily_limit:
    "Ubos na ang mga code ng numerong ito ngayong araw. Subukan ulit pagkalipas ng {{retryAfterSeconds, duration}}.",
  otp_wrong: "Mali ang code. Tingnan ang pinakabagong text namin. Natitirang subok: {{attemptsLeft}}.",
  otp_expired: "Expired na ang code. Humingi ng bago.",
  sign_in_locked:
    "Masyadong maraming maling code. Subukan ulit pagkalipas ng {{retryAfterSeconds, duration}}.",
  sms_unavailable: "Hindi kami makapagpadala ng text ngayon. Subukan ulit pagkalipas ng ilang minuto.",
  location_blocked:
    "Sa Pilipinas lang ito magagamit. Kung narito ka na, ipa-check ulit ang lokasyon mo. Puwede ka pa ring tumingin at magbayad.",

  kyc_required: "I-verify muna ang pagkakakilanlan mo bago mag-apply.",
  kyc_not_verified: "Kailangang verified ka para dito. Tingnan ang verification mo sa Account.",
  kyc_already_submitted: "Natanggap na namin ang mga detalye mo. Tingnan ang verification mo sa Account.",
  name_invalid: "Ilagay ang buong pangalan mo gaya ng nasa ID.",
  birth_date_invalid: "Maglagay ng totoong petsa, gaya ng nasa ID mo.",
  under_age: "Dapat ay {{minAge}} taong gulang ka pataas. Suriin ang kaarawan mo.",
  photo_missing: "May litratong hindi nakarating sa amin. Kunan ulit ang ID mo at mag-selfie.",
  photo_unreadable: "Hindi namin mabuksan ang litrato. Kumuha ulit.",
  photo_too_large: "Lampas sa {{maxMegapixels}} megapixel ang litrato. Kumuha ulit gamit ang app.",
  photo_storage_unavailable: "Hindi namin ma-save ang litrato mo. Subukan ulit pagkalipas ng ilang minuto.",

  amount_empty: "Maglagay ng halaga.",
  amount_negative: "Hindi puwedeng negatibo ang halaga. Alisin ang minus sign.",
  amount_not_a_number: "Numero lang ang gamitin, gaya ng 1,500 o 1500.50.",
  amount_too_many_decimals:
    "Hanggang dalawang digit lang pagkatapos ng tuldok. Kuwit ang gamitin sa libo: 1,500.",
  amount_misplaced_comma: "Para sa libo ang kuwit, gaya ng 1,500. Tuldok ang gamitin sa sentimo: 1.50.",
  amount_too_large: "Masyadong malaki ang halaga. Tingnan kung may sobrang digit.",

  product_not_offered: "Hindi iniaalok ang produktong ito ngayon. Tingnan ulit sa ibang araw.",
  term_not_offered: "Hindi na iniaalok ang term na iyon. Pumili ng iba.",
  term_out_of_range: "Pumili ng term mula {{minimumMonths}} hanggang {{maximumMonths, linked}} buwan.",
  rate_changed: "Naging {{offeredRate, percent}} na ang rate. Suriin ang mga bagong halaga bago kumpirmahin.",
  down_payment_below_minimum:
    "Minimum {{minimumRate, percent}} ang down payment. Maglagay ng {{minimum, money}} o higit pa.",
  down_payment_over_maximum:
    "{{minimumFinanced, limit}} ang pinakamaliit na loan. Maglagay ng down payment na {{maximum, money}} o mas mababa.",
  financed_below_minimum:
    "{{minimum, limit}} ang pinakamaliit na loan, at {{financed, money}} lang ito. Maglagay ng mas mataas na presyo.",
  financed_over_maximum:
    "Hanggang {{maximum, limit}} ang puwedeng hiramin, at {{financed, money}} ito. Babaan ang presyo o lakihan ang down payment.",
  store_not_eligible: "Hindi tinatanggap ng tindahang iyon ang loan na ito. Pumili ng iba.",
  application_already_open: "May application ka na para sa produktong ito. Tapusin o kanselahin muna iyon.",
  application_closed: "Tapos na ang application na ito. Puwede kang magsimula ng bago sa Produkto.",

  line_already_open: "May credit line ka na. Buksan ito sa Home.",
  line_not_active: "Hindi magagamit ang credit line mo ngayon. Buksan ito para makita kung bakit.",
  line_has_balance: "Bayaran muna ang natitirang {{payoff, money}} bago isara ang credit line mo.",
  over_available:
    "{{available, money}} ang magagamit mo. Huwag lumampas dito, o magbayad muna para madagdagan.",

  deposit_below_minimum: "Nagsisimula sa {{minimum, limit}} ang time deposit. Maglagay ng ganito o higit pa.",
  deposit_over_maximum:
    "Hanggang {{maximum, limit}} ang isang time deposit. Maglagay ng ganito o mas mababa.",
  funding_amount_mismatch: "Pondohan ang deposito sa iisang bayad na {{principal, money}}.",
  deposit_already_funded: "May pondo na ang depositong ito. Buksan ito sa Home para tingnan o i-withdraw.",
  nothing_to_withdraw: "Walang mawi-withdraw sa depositong ito. Buksan ito para makita ang status.",

  nothing_to_pay: "Wala ka nang babayaran dito.",
  payment_below_minimum: "Maglagay ng {{minimum, money}} o higit pa.",
  payment_over_payoff:
    "Sapat na ang {{payoff, money}} para mabayaran ang lahat. Maglagay ng ganito o mas mababa.",
  payment_provider_unavailable:
    "Hindi sumasagot ang payment service. Hindi ka nasingil. Subukan ulit pagkalipas ng ilang minuto.",
  nothing_owed: "Walang perang naghihintay para sa iyo. Tingnan sa Aktibidad ang mga dati mong payout.",
  payout_already_requested: "Nahiling mo na ang perang ito. Subaybayan ito sa Aktibidad.",

  loan_not_paid: "Makukuha ang sertipiko kapag bayad na nang buo ang loan na ito.",
  deposit_not_held: "Makukuha lang ang sertipiko habang may pondo ang deposito.",

  deletion_loan_balance:
    "May {{amount, money}} pang babayaran sa mga loan mo. Bayaran muna ito bago burahin ang account.",
  deletion_credit_balance:
    "May {{amount, money}} pang babayaran sa credit line mo. Bayaran muna ito bago burahin ang account.",
  deletion_deposit_balance:
    "May {{amount, money}} ka pa sa time deposit. I-withdraw muna ito bago burahin ang account.",
  deletion_money_owed:
    "May {{amount, money}} kaming ibabalik sa iyo. Hilingin muna ito sa Home bago burahin ang account.",
  deletion_payment_pending:
    "May bayad na pinoproseso pa. Hintayin ang resulta o kanselahin ito, saka subukan ulit.",
  deletion_payout_pending: "May payout pang papunta sa iyo. Subukan ulit kapag dumating na ito.",
};
