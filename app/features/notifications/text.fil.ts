import type { Translation } from "../../i18n/translation.ts";
import type { notifications as english } from "./text.en.ts";

export const notifications: Translation<typeof english> = {
  title: "Mga abiso",
  empty: "Dito lalabas ang mga due date, resulta ng bayad at desisyon.",
  unread: "Hindi pa nababasa",
  tapForDetails: "I-tap para makita ang detalye.",
  reminder: {
    soon: "May babayaran sa loob ng {{count, linked}} araw",
    today: "May babayaran ngayong araw",
    body: "{{product}}, due sa {{dueDate, day}}. I-tap para tingnan o bayaran.",
  },
  due: {
    title: "May paparating na babayaran",
    detail: "{{product}}: {{amount, money}}, due sa {{dueDate, day}}.",
  },
  payment: {
    succeeded: { title: "Natanggap ang bayad mo", detail: "Nabayaran ang {{amount, money}}. Salamat!" },
    failed: {
      title: "Hindi natuloy ang bayad",
      detail: "Hindi nabayaran ang {{amount, money}}. Hindi nagbago ang balanse mo.",
    },
    reversed: { title: "Binawi ang isang bayad", detail: "Hindi na bilang na bayad ang {{amount, money}}." },
  },
  chargesLifted: {
    title: "May inalis kaming singil",
    detail: "Bilang ang bayad mo mula nang gawin mo ito, kaya inalis ang {{amount, money}}.",
  },
  application: {
    approved: { title: "Aprubado ang application", detail: "{{product}}: tingnan ang susunod na hakbang." },
    rejected: {
      title: "Nasuri na ang application",
      detail: "{{product}}: hindi aprubado ngayon. Alamin kung bakit.",
    },
  },
  raffleEntry: "May bago kang raffle entry",
  rafflePrize: "Nanalo ka sa raffle!",
  kyc: {
    verified: { title: "Na-verify na ang ID mo", detail: "Para na ito sa lahat ng produkto namin." },
    rejected: {
      title: "May aayusin sa profile mo",
      detail: "Basahin ang mensahe ng reviewer, saka ipasa ulit.",
    },
  },
  matured: {
    title: "Nag-mature na ang time deposit mo",
    detail: "Puwede nang i-withdraw ang {{amount, money}}.",
  },
  payout: {
    paid: { title: "Naipadala na ang pera mo", detail: "Ipinadala sa account mo ang {{amount, money}}." },
    declined: {
      title: "Hindi naipadala ang pera mo",
      detail: "Hindi naipadala ang {{amount, money}}. Alamin kung bakit.",
    },
  },
  refund: { title: "May refund mula sa tindahan", detail: "{{product}}: na-refund ang {{amount, money}}." },
  signIn: {
    title: "May bagong sign-in sa account mo",
    detail: "Hindi ikaw? I-sign out agad ang ibang phone.",
  },
  settings: {
    title: "Settings ng abiso",
    notAllowed:
      "Hindi pinapayagan ng phone na ito ang mga abiso namin, kaya wala kang matatanggap na paalala sa bayad.",
    allow: "Payagan ang mga abiso",
    note: "Darating ang mga paalala kahit walang signal. Lalabas ang iba pagbukas mo ng app. Walang halagang makikita sa lock screen, at laging kumpleto ang listahan sa app.",
    installment_due: {
      title: "Paalala sa bayad",
      hint: "9 AM, {{count, linked}} araw bago ang due date at sa mismong araw",
    },
    payment_result: { title: "Resulta ng bayad", hint: "Kapag natuloy o hindi ang bayad" },
    application_decision: { title: "Desisyon sa application", hint: "Kapag nasuri na ang application mo" },
    raffle_entry: { title: "Mga raffle entry", hint: "Tuwing may makukuha ka" },
    account_update: {
      title: "Update sa account",
      hint: "Sign-in, verification, deposito, payout, refund at premyo",
    },
  },
};
