// Model-written Filipino. It keeps the English finance terms that customers know.
import type { en } from "./en.ts";

export const fil: typeof en = {
  common: {
    reference: (id) => `Reference ${id}`,
    preparedOn: (day) => `Inihanda noong ${day}`,
    pageNumber: (page, pageCount) => `Pahina ${page} ng ${pageCount}`,
    issuerDetails: (issuer) => [
      `Registration no. ${issuer.registrationNumber} · Authority no. ${issuer.authorityNumber}`,
      `Para sa tanong o reklamo: ${issuer.complaintsContact}`,
      "Technology platform lamang ang Lending Savings.",
    ],
    certification: "Pagpapatunay",
    date: "Petsa",
    amount: "Halaga",
    principal: "Principal",
    interest: "Interes",
    interestRate: "Interest rate",
    term: "Tagal",
    total: "Kabuuan",
    months: (monthCount) => `${monthCount} buwan`,
    perMonth: (rate) => `${rate} kada buwan`,
    perYear: (rate) => `${rate} kada taon`,
  },
  loan: {
    headingByType: { product: "Product loan", moto: "Motorcycle loan" },
    store: "Tindahan",
    startDate: "Petsa ng simula",
    cashPrice: "Presyo kung cash",
    downPayment: "Down payment",
    amountFinanced: "Halagang hiniram",
  },
  disclosure: {
    title: "Disclosure statement ng loan",
    monthlyPayment: "Buwanang hulog",
    costHeading: "Magkano ang loan na ito",
    financeCharge: "Finance charge (kabuuang interes)",
    totalToPay: "Kabuuang huhulugan",
    rateByType: { product: "Add-on interest rate", moto: "Interest rate sa balanse" },
    eir: "Effective interest rate (EIR)",
    termsHeading: "Kung huli o maaga ang bayad",
    noFees: "Walang ibang singil bukod sa interes sa itaas at sa penalty kapag nahuli.",
    penalty: (rate, graceDayCount) =>
      `Isang beses lang sinisingil ng penalty ang nahuling hulog: ${rate} ng hindi pa nababayaran dito ${
        graceDayCount === 0 ? "sa araw" : `sa ika-${graceDayCount + 1} araw`
      } pagkatapos ng due date.`,
    earlyPayoff: (freeDayCount) =>
      `Puwede mong bayaran nang buo ang loan anumang oras, nang walang interes para sa mga buwang hindi pa nagsisimula. Walang interes ang kasalukuyang buwan sa unang ${freeDayCount} araw nito.`,
    cancelledHeading: "Kanselado",
    cancelled: (day) =>
      `Ni-refund ng tindahan ang binili mo noong ${day}. Kanselado na ang loan at wala ka nang babayaran dito.`,
    scheduleHeading: "Iskedyul ng mga hulog",
    seq: "Blg.",
    dueDate: "Due date",
    payment: "Hulog",
    principalLeft: "Natitirang principal",
  },
  fullPayment: {
    title: "Sertipiko ng buong pagbabayad",
    totalPaid: "Kabuuang naibayad",
    paidOn: "Nabayaran nang buo noong",
    balance: "Balanse",
    statement: (issuer, customer, day) =>
      `Pinatutunayan ng ${issuer} na nabayaran nang buo ni ${customer} ang loan na nakasaad sa ibaba noong ${day}, at wala na siyang utang dito.`,
    paymentsHeading: "Mga bayad",
    overpayment: "Sobrang bayad, hindi ibinilang sa loan",
  },
  statement: {
    title: "Statement ng credit line",
    totalDue: "Kabuuang babayaran",
    minimumDue: "Minimum na babayaran",
    dueDate: "Due date",
    summaryHeading: (firstDay, lastDay) => `Buod mula ${firstDay} hanggang ${lastDay}`,
    previousBalance: "Nakaraang balanse",
    purchases: "Mga binili",
    cashback: "Cashback",
    refunds: "Mga refund",
    cashbackReversed: "Cashback sa mga ni-refund",
    payments: "Mga bayad",
    adjustments: "Mga adjustment",
    termsHeading: "Magkano ang babayaran",
    advice: (dueDate) =>
      `Bayaran ang kabuuan hanggang ${dueDate} para walang interes ang mga binili sa panahong ito. Bayaran kahit ang minimum para patuloy na magamit ang credit line mo. Walang late fee.`,
    adjustmentsNote:
      "Ang mga adjustment ay sobrang bayad na ibabalik sa iyo, mga bayad na binawi, at interes na inalis dahil huling nakumpirma ang bayad.",
    transactionsHeading: "Mga transaksyon",
    description: "Detalye",
    payment: "Bayad",
    refundFrom: (store) => `Refund mula sa ${store}`,
    interestHeading: (monthlyRate, daysPerMonth) =>
      `Mga balanseng may interes na ${monthlyRate} ÷ ${daysPerMonth} kada araw`,
    dayCount: "Araw",
    unpaidPurchases: "Hindi pa bayad",
  },
  deposit: {
    title: "Sertipiko ng time deposit",
    statement: (issuer, customer, principal) =>
      `Pinatutunayan ng ${issuer} na may hawak itong time deposit na ${principal} sa pangalan ni ${customer}, ayon sa mga kondisyon sa ibaba. Hindi maipagbibili o maililipat ang sertipikong ito.`,
    earlyWithdrawal: (rate) =>
      `Kapag na-withdraw bago ang maturity, kikita ang deposito ng ${rate} kada taon, bawas ang buwis, para sa mga araw na nakadeposito ito. Wala na itong interes pagkatapos ng maturity.`,
    withdrawalRequested: (day) => `May hiniling na withdrawal noong ${day} na hindi pa naipapadala.`,
    termsHeading: "Mga kondisyon",
    openedOn: "Petsa ng pagbubukas",
    maturityDate: "Petsa ng maturity",
    days: (dayCount) => `${dayCount} araw`,
    maturityHeading: "Pagdating ng maturity",
    grossInterest: "Interes bago ang buwis",
    tax: (rate) => `Withholding tax (${rate})`,
    netInterest: "Netong interes",
    maturityAmount: "Principal at netong interes",
  },
};
