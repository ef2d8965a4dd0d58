import type { Translation } from "../../i18n/translation.ts";
import type { home as english } from "./text.en.ts";

export const home: Translation<typeof english> = {
  notifications: "Mga abiso",
  unreadNotifications: "Mga abiso, {{count}} ang hindi pa nababasa",
  includesPenalty: "Kasama ang {{penalty, money}} na penalty",
  kyc: {
    none: {
      title: "Magpakilala muna",
      message: "Maghanda ng isang valid ID. Isang beses lang ito, para sa lahat ng produkto namin.",
      action: "Magpa-verify",
    },
    pending: {
      title: "Sinusuri namin ang ID mo",
      message:
        "Puwede ka nang mag-apply ng loan o credit habang naghihintay. Aabisuhan ka namin kapag tapos na.",
    },
    rejected: {
      title: "Hindi namin ma-verify ang ID mo",
      message: "Tingnan ang dapat ayusin, saka ipasa ulit.",
      action: "Ayusin at ipasa ulit",
    },
  },
  owed: {
    title: "Perang ibabalik sa iyo",
    cause: {
      overpayment: "Sobra ang naibayad mo",
      refund: "Ni-refund ng tindahan ang nabayaran mo na",
      extra_deposit_money: "Sobra ang naipadala mo",
      reversed_payment: "Naipadala na sa iyo, mula sa bayad na binawi",
    },
    request: "Kunin ang pera ko",
    payoutPending: "Makukuha mo ito kapag tapos na ang nauna mong hiling.",
  },
  inProgress: {
    title: "Pinoproseso",
    submitted: "Sinusuri namin ang application mo.",
    approved: "Aprubado. Ipakita ang code sa tindahan hanggang {{expiresAt, instant}}.",
    expired: "Expired na ang code mo.",
    payment: "{{amount, money}} na bayad",
    paymentHint: "Kinukumpirma pa namin. Hindi mo kailangang magbayad ulit.",
    payout: "Hiniling ang {{amount, money}}",
    payoutHint: "Ipapadala namin sa {{institution}}.",
  },
  accounts: {
    title: "Mga produkto mo",
    leftToPay: "natitira",
    used: "nagamit",
    saved: "naipon",
    toFund: "popondohan",
    earns: "Kikita ng {{netInterest, money}} pagdating ng {{maturesAt, day}}",
    earned: "Kumita ng {{netInterest, money}}. Puwede nang i-withdraw.",
  },
  offers: {
    title: "Magsimula",
    empty: "Lalabas dito ang mga produkto namin kapag bukas na.",
    product: "Bilhin ngayon, hulugan buwan-buwan. Hanggang {{maxFinanced, limit}}.",
    credit: "Hanggang {{interestFreeDays, linked}} araw na walang interes.",
    moto: "Iuwi ang motor sa down na mula {{minDownPaymentRate, percent}}.",
    deposit: "Palaguin ang ipon mo, mula {{minDeposit, limit}}.",
  },
  raffle: {
    title: "Raffle",
    prize: "{{topPrize}}, draw sa {{drawDay, day}}",
  },
  comingUp: {
    title: "Mga babayaran",
    hint: "Ang due sa bawat sahod",
    total: "Babayaran sa susunod na {{dayCount, linked}} araw",
    paydayTotal: "Kabuuan hanggang {{payday, day}}",
    empty: "Wala kang babayaran sa susunod na {{dayCount, linked}} araw.",
    footnote:
      "Kasama sa bawat kabuuan ang lahat ng naunang due. Lalabas ang minimum ng credit line kapag may statement na.",
  },
};
