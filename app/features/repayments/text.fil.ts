import type { Translation } from "../../i18n/translation.ts";
import type { repayments as english } from "./text.en.ts";

export const repayments: Translation<typeof english> = {
  title: {
    product: "Bayaran ang product loan",
    moto: "Bayaran ang motorcycle loan",
    credit: "Bayaran ang credit line",
  },
  amountQuestion: "Magkano ang babayaran",
  pay: "Magbayad",
  payAmount: "Magbayad ng {{amount, money}}",
  onTimeNote:
    "Tapusin ang bayad sa loob ng isang oras at bibilangin ito mula nang simulan mo, kahit mahuli ang kumpirmasyon.",
  browserFailed: "Hindi mabuksan ang payment page. Tingnan kung may browser ang phone mo.",
  other: {
    label: "Ibang halaga",
    fieldLabel: "Halaga",
    hint: "Mula {{minimum, money}} hanggang {{payoff, money}}",
  },
  loan: {
    installment: "Hulog {{firstSeq}} sa {{termMonths}}",
    installments: "Hulog {{firstSeq}} hanggang {{lastSeq}}",
    totalDue: "Kabuuang due",
    payoff: "Bayaran nang buo ngayon",
    closesLoan: "Matatapos ang loan",
    clearsTotalDue: "Sakop ang lahat ng due ngayon",
    coversPenalty: "Uunahin ang {{penalty, money}} na penalty",
    leavesOutstanding: "{{outstanding, money}} ang matitira",
    savesInterest: "Makakatipid ng {{interestSaved, money}} sa interes",
  },
  line: {
    subtitle: "Wala ka pang due. Magagamit mo ulit ang ibabayad mo.",
    frozenSubtitle: "Magagamit ulit ang line mo kapag wala nang overdue.",
    overdue: "Halagang overdue",
    minimum: "Minimum na bayad",
    statement: "Buong statement",
    payoff: "Bayaran nang buo ngayon",
    clearsLine: "Lahat ng balanse mo",
    costsInterest: "{{interest, money}} ang interes pagdating ng {{periodEnd, day}}",
    costsNoInterest: "Walang interes hanggang {{periodEnd, day}}",
  },
  preview: {
    covers: "Saan ito mapupunta",
    after: "Pagkabayad mo",
    leftToPay: "Matitira",
    interestSaved: "Tipid sa interes",
    interestSavedHint: "Ibabawas sa dulo ng loan mo",
    interestCost: "Interes na sisingilin",
    statement: "Statement sa {{periodEnd, day}}",
    forecastNote: "Kung wala ka nang ibang ibabayad o bibilhin.",
  },
  covered: {
    penalty: "Penalty",
    interest: "Interes",
    principal: "Halagang hiniram",
    purchases: "Mga binili",
    excess: "Ibabalik sa iyo",
  },
  nextPayment: "Susunod na bayad",
  nothingDue: "Wala na",
  nothingBilled: "Wala bago ang susunod na statement",
  resultTitle: "Bayad",
  details: {
    product: "Para sa",
    startedAt: "Sinimulan",
    effectiveDate: "Binayaran noong",
  },
  viewAccount: {
    Loan: "Tingnan ang loan",
    CreditLine: "Tingnan ang credit line",
    Deposit: "Tingnan ang deposito",
  },
  pending: {
    title: "Kinukumpirma namin ang bayad mo",
    message: "Hindi mo kailangang magbayad ulit. Magbabago ang balanse kapag kumpirmado na.",
    summary: "Kinukumpirma namin ang bayad mong {{amount, money}}. Hindi mo kailangang magbayad ulit.",
    view: "Tingnan ang bayad",
    unfinished: "Hindi pa tapos magbayad?",
    continue: "Ituloy ang bayad",
  },
  cancel: {
    action: "Kanselahin ang bayad",
    title: "Kanselahin ang bayad na ito?",
    message:
      "Puwede ka nang magsimula ng bago. Kung nabawasan na ang account mo, ibibilang pa rin namin iyon.",
    confirm: "Oo, kanselahin",
  },
  toast: {
    failed: "Hindi natuloy ang pagbabayad",
    cancelled: "Kinansela ang pagbabayad",
  },
  tryAgain: "Subukan ulit",
  failed: {
    declined: {
      title: "Hindi natuloy ang bayad mo",
      message: "Hindi nagbago ang balanse mo. Tingnan ang e-wallet o bangko mo, saka subukan ulit.",
    },
    cancelled: {
      title: "Kinansela ang bayad na ito",
      message: "Hindi nagbago ang balanse mo.",
    },
    provider_unavailable: {
      title: "Hindi sumagot ang payment service",
      message: "Hindi nagbago ang balanse mo. Subukan ulit pagkalipas ng ilang minuto.",
    },
    chargedAnyway: "Kung nabawasan ka pa rin, ibibilang namin iyon pagkasabi sa amin ng payment service.",
  },
  reversed: {
    title: "Binawi ang bayad na ito",
    message: "Binawi sa amin ang pera, kaya hindi na ito bilang sa balanse mo.",
    contact:
      "Kung hindi mo ito inaasahan, kontakin ang issuer (nasa Account) at ibigay ang reference number na ito.",
  },
  receipt: {
    title: "Natanggap na ang bayad",
    thanks: "Salamat!",
    loanClosed: "Wala ka nang babayaran sa loan na ito.",
    depositFunded: "May pondo na ang time deposit mo.",
    covered: "Saan ito napunta",
    excess: "Sobra ang {{excess, money}}, kaya sa iyo ito. Nasa Home ito hanggang kunin mo.",
  },
  lifted: {
    title: "Hindi ka nahuli sa bayad",
    cause: "Nagbayad ka noong {{effectiveDate, day}}, at nahuli lang ang kumpirmasyon.",
    penalty: "Inalis namin ang {{amount, money}} na penalty.",
    interest: "Inalis namin ang {{amount, money}} na interes.",
  },
};
