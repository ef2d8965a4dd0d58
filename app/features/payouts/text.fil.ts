import type { Translation } from "../../i18n/translation.ts";
import type { payouts as english } from "./text.en.ts";

export const payouts: Translation<typeof english> = {
  title: "Payout",
  institution: "Bangko o e-wallet",
  accountNumber: "Numero",
  accountName: "Pangalan",
  numberEnding: "Nagtatapos sa {{digits}}",
  source: "Mula sa",
  requestedAt: "Hiniling",
  sentAt: "Ipinadala",
  note: "Dahilan",
  requestAgain: "Humiling ulit",
  viewActivity: "Tingnan ang Aktibidad",
  form: {
    title: "Saan namin ipapadala?",
    amount: "Matatanggap mo",
    forgoneInterest: "Mawawala ang {{forgoneInterest, money}} na interes sa maagang pag-withdraw.",
    institutionHint: "Halimbawa, GCash, Maya o ang bangko mo",
    institutionMissing: "Ilagay ang pangalan ng bangko o e-wallet mo.",
    accountNumber: "Account o mobile number",
    accountNumberInvalid: "Ilagay ang buong account number, o ang mobile number ng e-wallet mo.",
    ownAccount: "Para ligtas ka, dapat nakapangalan sa iyo ang account: {{accountName}}",
  },
  review: {
    title: "Tama ba ang lahat?",
    warning: "Tingnan ang bawat numero. Mahirap bawiin ang perang napunta sa maling account.",
    confirm: "Hilingin ang payout",
    unlockPrompt: "Kumpirmahing ikaw ito para sa payout",
    unlockRefused: "Wala pang nahiling. Gamitin ang fingerprint, mukha o PIN mo para magpatuloy.",
  },
  requested: {
    title: "Hiniling na ang payout",
    message: "Aabisuhan ka namin kapag naipadala na.",
  },
  paid: {
    title: "Naipadala na ang pera",
    message: "Kung hindi mo ito makita, ibigay sa bangko o e-wallet mo ang reference number na ito.",
  },
  declined: {
    title: "Hindi namin ito naipadala",
    message: "Walang naipadala, at hindi nagalaw ang pera mo.",
  },
};
