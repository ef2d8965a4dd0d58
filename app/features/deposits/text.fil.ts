import type { Translation } from "../../i18n/translation.ts";
import type { deposits as english } from "./text.en.ts";

export const deposits: Translation<typeof english> = {
  principal: "Deposito mo",
  grossInterest: "Interes bago ang buwis",
  tax: "{{taxRate, percent}} withholding tax",
  netInterest: "Netong interes",
  totalAtMaturity: "Kabuuan sa maturity",
  perYear: "{{annualRate, percent}} kada taon",
  rateForDays: "{{annualRate, percent}} kada taon sa {{count, linked}} araw",
  withdraw: "I-withdraw ang {{amount, money}}",
  startNew: "Magbukas ng bagong deposito",
  form: {
    amount: "Magkano ang iipunin mo?",
    amountHint: "{{minimum, limit}} pataas",
    term: "Gaano katagal?",
    termHint: "Ikumpara ang kikitain mo, bawas na ang {{taxRate, percent}} na buwis.",
    termRequired: "Piliin kung gaano katagal ka mag-iipon.",
    quote:
      "{{annualRate, percent}} kada taon · hanggang {{maturesAt, day}}\n{{grossInterest, money}} interes − {{tax, money}} buwis",
  },
  review: {
    title: "Suriin ang deposito mo",
    youGet: "Makukuha mo sa {{day, longDay}}",
    ifFundedToday: "Kung popondohan mo ngayon at iiwan nang {{count, linked}} buwan.",
    change: "Palitan ang halaga o tagal",
    confirm: "Kumpirmahin ang deposito",
  },
  conditions: {
    title: "Mga kondisyon at issuer",
    maturity: "Sa maturity",
    maturityDetail:
      "Tapos na ang term at hihinto na ang kita. I-withdraw ito sa bangko o e-wallet mo kahit kailan.",
    early: "Kung kailangan mo nang mas maaga",
    earlyDetail: "Buo mong makukuha ang deposito mo, pero {{rate, percent}} kada taon ang magiging interes.",
  },
  unfunded: {
    message: "Ipadala ito sa isang bayaran. Magsisimula ang {{count, linked}} buwan sa araw na magbayad ka.",
    fund: "Pondohan ng {{amount, money}}",
    offerEnded:
      "Hindi na iniaalok ang rate na ito, at hindi ka nasingil. Alisin ang depositong ito at magbukas ng bago sa rate ngayon.",
  },
  discard: {
    action: "Alisin ang depositong ito",
    title: "Aalisin ang depositong ito?",
    message: "Wala pa itong laman kaya walang mawawala sa iyo. Puwede kang magbukas ng bago kahit kailan.",
    confirm: "Oo, alisin na",
  },
  discarded: {
    title: "Inalis na ang deposito",
    message: "Kung may bayad pang darating para dito, lalabas iyon sa Home bilang perang ibabalik sa iyo.",
  },
  certificate: {
    title: "Sertipiko ng time deposit",
    terms: "{{annualRate, percent}} kada taon sa loob ng {{count, linked}} buwan",
    holder: "Nakapangalan kay",
    openedOn: "Binuksan noong",
    maturityDate: "Petsa ng maturity",
    document: "Kopya ng sertipiko",
  },
  progress: {
    daysLeft: "{{count, linked}} araw na lang",
    elapsed: "Tapos na ang {{elapsedDays}} sa {{dayCount, linked}} araw",
  },
  matured: {
    title: "Tapos na ang term",
    message:
      "Kumita ka ng {{netInterest, money}}, bawas na ang buwis. Huminto ang kita nito noong {{maturesAt, day}}.",
  },
  early: {
    title: "Mag-withdraw nang maaga",
    forgone: "Interes na mawawala sa iyo",
    reason:
      "Buo mong makukuha ang {{principal, money}} mo. Kikita ito ng {{earlyRate, percent}} kada taon para sa mga araw na lumipas, sa halip na {{annualRate, percent}} sa buong term.",
    today: "Kung ngayon",
    atMaturity: "Sa {{day, day}}",
    keep: "Ituloy ang pag-iipon",
    statusChanged: "Kababago lang ng status ng depositong ito. Buksan ito para makita ang puwede mong gawin.",
    viewDeposit: "Tingnan ang deposito",
  },
  payout: {
    requested: "Hiniling na ang withdrawal",
    declined: "Tinanggihan ang withdrawal",
    paid: "Naipadala na ang withdrawal",
    destination: "{{amount, money}} sa {{institution}}, na nagtatapos sa {{accountNumberEnding}}.",
    declinedDetail: "Walang nagbago sa deposito mo, at puwede kang humiling ulit. Dahilan: {{note}}",
    view: "Tingnan ang detalye",
  },
  withdrawn: {
    sent: "Ipinadala sa iyo",
    endedOn: "Natapos ang depositong ito noong {{day, longDay}}.",
    total: "Kabuuan",
  },
  explain: {
    title: "Ang netong interes mo",
    summary:
      "Kumikita ang deposito mo ng {{annualRate, percent}} kada taon, na binibilang kada araw. Ipinapasa ng bangko sa gobyerno ang {{taxRate, percent}} nito bilang buwis. Sa iyo ang natitira.",
    formula: "{{principal, money}} × {{annualRate, percent}} × {{count, linked}} araw ÷\u00a0{{daysPerYear}}",
  },
};
