import type { Translation } from "../../i18n/translation.ts";
import type { applications as english } from "./text.en.ts";

export const applications: Translation<typeof english> = {
  title: "Application",
  aMonth: "/buwan",
  termAndRate: "Sa loob ng {{termMonths, linked}} buwan, {{rate, percent}} kada buwan",
  chooseStore: "Saan mo ito bibilhin?",
  applyAgain: "Mag-apply ulit",
  totals: {
    downPayment: "Down payment",
    interest: "Interes",
    cost: "Kabuuan",
  },
  productForm: {
    price: "Presyo ng bibilhin",
    priceHint: "Makakahiram ka ng {{minimum, limit}} hanggang {{maximum, limit}}.",
    downPayment: "Down payment (opsyonal)",
    downPaymentHint:
      "Magbayad ng {{excess, money}} o higit pa sa tindahan para makapili ng kahit aling plano.",
    plan: "Pumili ng plano",
    planHint: "Ilagay ang presyo para makita ang halaga ng bawat isa.",
    planRates: "{{monthlyRate, percent}} buwanang interes · {{downPaymentRate, percent}} down",
    overLimit: "Sobra nang {{excess, money}} sa {{maximum, limit}} na limit ang hihiramin mo.",
    planRequired: "Pumili ng planong puwede sa presyong ito.",
  },
  motoForm: {
    price: "Presyo ng motor",
    leastRate: "Hindi bababa sa {{rate, percent}} ng presyo, babayaran sa dealer.",
    leastAmount: "Hindi bababa sa {{amount, money}} ({{rate, percent}}), babayaran sa dealer.",
    term: "Ilang buwang huhulugan",
    shorterTerm: "Bawasan ng isang buwan",
    longerTerm: "Dagdagan ng isang buwan",
    estimate: "Tantiyang buwanang hulog",
    estimateHint:
      "Dito lalabas ang buwanang hulog mo. {{rate, percent}} kada buwan ang interes sa natitira mong utang.",
  },
  review: {
    title: "Suriin bago mag-apply",
    plan: "{{downPayment, limit}} down · {{termMonths, linked}} buwan",
    changePlan: "Palitan ang presyo o plano",
    changeStore: "Palitan ang tindahan",
    noObligation: "Libre ang pag-apply. Wala kang utang hangga't hindi mo ginagamit ang code sa tindahan.",
    creditLimit: "Credit line na hanggang",
    creditNote:
      "Ibabatay namin sa profile mo ang limit. Libre ang pag-apply, at wala kang utang hangga't hindi mo ito ginagamit.",
    submit: "Ipasa ang application",
  },
  rateChange: {
    offered: "Nagbago ang rate",
    approved: "Aprubado sa ibang rate",
    comparison:
      "{{payment, money}} na ang buwanang hulog mo sa {{rate, percent}}. Dati itong {{previousPayment, money}} sa {{previousRate, percent}}. Hindi mo kailangang ituloy.",
    lineComparison:
      "{{rate, percent}} kada buwan ang rate mo. {{previousRate, percent}} ito noong nag-apply ka. Wala kang utang kung hindi mo gagamitin ang line.",
  },
  disclosure: {
    title: "Lahat ng babayaran sa loan na ito",
    scheduleHint: "Simula isang buwan pagkabili",
    scheduleNote:
      "Ito ang mga petsa kung ngayon ka bibili. Binibilang ang mga ito mula sa araw na kumpirmahin ng tindahan ang code mo.",
    includedInterest: "Kasama ang {{interest, money}} na interes",
  },
  timeline: {
    time: "{{instant, instant}}",
    submitted: "Naipasa na",
    review: "Sinusuri namin ito",
    reviewDetail: "Kusang lalabas dito ang desisyon.",
    approved: "Inaprubahan namin",
    loan: {
      next: "Ipakita ang code sa tindahan",
      nextDetail: "Magsisimula ang loan kapag kinumpirma ito ng cashier.",
      converted: "Kinumpirma ng tindahan ang binili mo",
    },
    line: {
      next: "Alamin ang credit limit mo",
      nextDetail: "Kapag aprubado, magagamit mo ito agad.",
      converted: "Nabuksan na ang credit line",
    },
  },
  submitted: {
    title: "Naipasa na ang application",
    message: "Puwede ka nang umalis dito. Sasabihan ka namin sa app kapag may desisyon na.",
    kycPending: "Sinusuri muna namin ang ID mo. Wala ka nang kailangang gawin.",
    kycRejected: "Hindi ka namin ma-verify, kaya hindi pa namin ito maaaprubahan.",
  },
  code: {
    title: "Ipakita sa cashier",
    anyDealer: "Kahit aling partner dealer",
    price: "Para sa presyong",
    downPayment: "Ibabayad sa tindahan",
  },
  converted: {
    loan: {
      title: "Sa iyo na ito!",
      message: "Nagsimula na ang loan mo. Isang buwan pagkabili ang unang hulog.",
      action: "Tingnan ang loan",
    },
    line: {
      title: "Aprubado ka na",
      message: "Buksan ang credit line mo para makita ang limit.",
      action: "Tingnan ang credit line",
    },
  },
  rejected: {
    title: "Hindi namin ito maaprubahan",
    message: "Walang siningil sa iyo, at puwede kang mag-apply ulit.",
  },
  expired: {
    title: "Expired na ang code mo",
    message: "Hindi ito nagamit sa oras, kaya walang nagsimulang loan at wala kang utang.",
  },
  cancelled: {
    title: "Kinansela ang application",
    message: "Wala kang utang. Mag-apply ulit kapag handa ka na.",
  },
  cancel: {
    action: "Kanselahin ang application",
    title: "Kanselahin ang application na ito?",
    message: "Libre ang pagkansela. Kung magbago ang isip mo, kailangan mong mag-apply ulit.",
    confirm: "Oo, kanselahin",
  },
};
