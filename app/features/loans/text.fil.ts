import type { Translation } from "../../i18n/translation.ts";
import type { loans as english } from "./text.en.ts";

export const loans: Translation<typeof english> = {
  title: "Loan",
  outstanding: "Natitirang balanse",
  progress: "{{paidCount}} sa {{termMonths}} ang bayad na",
  nextInstallment: "Susunod na hulog",
  penalty: "Penalty",
  includedPenalty: "Kasamang penalty",
  paidOff:
    "Bayad na nang buo noong {{closedOn, day}}. {{totalPaid, money}} ang naibayad mo sa loan na ito. Ang galing!",
  interestSaved:
    "Nakatipid ka ng {{amount, money}} sa interes dahil maaga kang nagbayad, kaya nabawasan ang mga huling hulog.",
  writtenOff:
    "Ang na-write off ay loan na itinala ng nagpautang na hindi nabayaran. Utang mo pa rin ang balanse, pero wala nang bagong penalty. Puwede mo itong bayaran nang paunti-unti.",
  certificate: "Sertipiko ng buong pagbabayad",
  disclosure: "Disclosure statement",
  refund: {
    summary: "Ni-refund ng tindahan ang binili mo noong {{closedOn, day}}, kaya kanselado na ang loan.",
    beforePayments: "Wala kang utang, at walang siningil sa iyo.",
    afterPayments:
      "Sa iyo ulit ang lahat ng ibinayad mo sa loan na ito. Kung hindi mo pa nakukuha, hilingin ito sa Home.",
  },
  payoff: {
    amount: "Buong bayad ngayon",
    saving: "Makakatipid ka ng {{amount, money}} sa interes",
    noFee: "Walang singil kung tatapusin nang maaga.",
    action: "Bayaran nang buo ngayon",
  },
  schedule: {
    title: "Iskedyul ng hulog",
    installment: "Hulog {{seq}}",
    numberAndDate: "#{{seq}} · {{dueDate, day}}",
    pay: "Bayaran",
    payInstallment: "Bayaran ang hulog {{seq}}",
    partlyPaid: "{{amountPaid, money}} ang bayad na, {{unpaid, money}} pa ang kulang",
    waived: "Inalis na",
    showAll: "Ipakita ang lahat ng {{termMonths, linked}} hulog",
  },
  terms: {
    title: "Mga kondisyon ng loan mo",
    monthlyPayment: "Buwanang hulog",
    term: "Tagal",
    startDate: "Nagsimula",
    store: "Tindahan",
    price: "Presyo kung cash",
    downPayment: "Down payment",
    financed: "Halaga ng loan",
    financedHint: "Ang hinihiram mo",
    financeCharge: "Finance charge",
    totalInterest: "Kabuuang interes",
    totalPayable: "Kabuuang huhulugan",
    totalCost: "Kabuuang babayaran",
    totalCostHint: "Kasama ang down payment",
    rate: "Interes",
    rateMeaning: {
      product: "Kinukuwenta bawat buwan sa buong hiniram mo.",
      moto: "Kinukuwenta bawat buwan sa natitira mong utang.",
    },
    eir: "Effective rate (EIR)",
    eirValue: "{{rate, roundedPercent}} kada buwan",
    eirMeaning:
      "{{annualRate, roundedPercent}} kada taon. Ito ang totoong interes sa natitira mong utang. Gamitin ito sa pagkumpara ng mga loan.",
    penalty: "Penalty kapag late",
    penaltyMeaning: "Isang beses lang sinisingil sa kulang ng isang hulog, kinabukasan ng due date.",
    penaltyMeaningWithGrace:
      "Isang beses lang sinisingil sa kulang ng isang hulog kapag higit {{count, linked}} araw na itong late.",
    fees: "Iba pang singil",
    feesMeaning:
      "Libre ang maagang pagbabayad nang buo. Kung gagawin ito sa unang {{dayCount, linked}} araw, wala kang babayarang interes.",
  },
  explain: {
    monthly: {
      title: "Ang buwanang hulog mo",
      interestFree: "Walang interes. Pantay na hinahati sa mga buwan ang hiniram mo.",
      product:
        "Bawat buwan, may dagdag na {{rate, percent}} ng hiniram mong {{principal, money}}. Pantay na hinahati sa mga buwan ang kabuuan.",
      moto: "Bawat buwan, may dagdag na {{rate, percent}} ng natitira mong utang: {{firstInterest, money}} sa una, at lumiliit habang nagbabayad ka. Pantay na hinahati sa mga buwan ang kabuuan.",
      monthCount: "Bilang ng buwan",
      rounding: "{{lastPayment, money}} ang huling hulog, para sakto ang kabuuan.",
    },
    penalty: {
      title: "Ang penalty mo",
      summary:
        "Hindi nabayaran nang buo sa oras ang hulog na due noong {{dueDate, day}}. Ang penalty ay {{rate, percent}} ng kulang. Isang beses lang ito at hindi lumalaki.",
      base: "Kulang noong {{chargedOn, day}}",
      rate: "Rate ng penalty",
      multiplier: "×\u00A0{{rate, percent}}",
      balance: "{{paid, money}} na ang naibayad mo rito, at {{unpaid, money}} ang natitira.",
      waived: "Inalis namin ang penalty na ito, kaya hindi mo na ito babayaran.",
    },
    payoff: {
      title: "Kung babayaran nang buo ngayon",
      summary:
        "Interes lang para sa panahong lumipas ang babayaran mo, at wala para sa mga susunod na buwan.",
      pastInterest: "Interes ng mga nakaraang buwan",
      runningInterest: "Interes ngayong buwan",
      freeThrough: "Libre hanggang {{lastFreeDay, day}}",
      elapsedDays: "{{interest, money}} × {{elapsedDayCount}} sa {{totalDayCount, linked}} araw",
      penalties: "Mga penalty",
      paid: "Naibayad na",
      alreadySaved: "Nakatipid ka na ng {{amount, money}} sa interes dahil sa maagang pagbabayad.",
    },
  },
};
