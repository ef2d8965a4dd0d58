// Amounts, rates and days reach these sentences already formatted.
import type { Issuer } from "@lending/core/api/offers.ts";

export const en = {
  common: {
    reference: (id: string): string => `Reference ${id}`,
    preparedOn: (day: string): string => `Prepared on ${day}`,
    pageNumber: (page: number, pageCount: number): string => `Page ${page} of ${pageCount}`,
    issuerDetails: (issuer: Issuer): string[] => [
      `Registration no. ${issuer.registrationNumber} · Authority no. ${issuer.authorityNumber}`,
      `Questions or complaints: ${issuer.complaintsContact}`,
      "Lending Savings is only the technology platform.",
    ],
    certification: "Certification",
    date: "Date",
    amount: "Amount",
    principal: "Principal",
    interest: "Interest",
    interestRate: "Interest rate",
    term: "Term",
    total: "Total",
    months: (monthCount: number): string => `${monthCount} months`,
    perMonth: (rate: string): string => `${rate} a month`,
    perYear: (rate: string): string => `${rate} a year`,
  },
  loan: {
    headingByType: { product: "Product loan", moto: "Motorcycle loan" },
    store: "Store",
    startDate: "Start date",
    cashPrice: "Cash price",
    downPayment: "Down payment",
    amountFinanced: "Amount financed",
  },
  disclosure: {
    title: "Loan disclosure statement",
    monthlyPayment: "Monthly payment",
    costHeading: "What this loan costs",
    financeCharge: "Finance charge (total interest)",
    totalToPay: "Total to pay in installments",
    rateByType: { product: "Add-on interest rate", moto: "Interest rate on the balance" },
    eir: "Effective interest rate (EIR)",
    termsHeading: "Paying late or early",
    noFees: "There are no charges other than the interest above and the late penalty.",
    penalty: (rate: string, graceDayCount: number): string =>
      `A late installment is charged a penalty once: ${rate} of what is unpaid on it ${
        graceDayCount === 0 ? "the day" : `${graceDayCount + 1} days`
      } after its due date.`,
    earlyPayoff: (freeDayCount: number): string =>
      `You can pay off this loan at any time, with no interest for the months that have not started. The running month is free of interest for its first ${freeDayCount} days.`,
    cancelledHeading: "Cancelled",
    cancelled: (day: string): string =>
      `The store refunded this purchase on ${day}. The loan is cancelled, and you owe nothing on it.`,
    scheduleHeading: "Payment schedule",
    seq: "No.",
    dueDate: "Due date",
    payment: "Payment",
    principalLeft: "Principal left",
  },
  fullPayment: {
    title: "Certificate of full payment",
    totalPaid: "Total paid",
    paidOn: "Paid in full on",
    balance: "Balance",
    statement: (issuer: string, customer: string, day: string): string =>
      `${issuer} certifies that ${customer} paid the loan described below in full on ${day}, and owes nothing more on it.`,
    paymentsHeading: "Payments",
    overpayment: "Overpayment, not counted toward the loan",
  },
  statement: {
    title: "Credit line statement",
    totalDue: "Total due",
    minimumDue: "Minimum due",
    dueDate: "Due date",
    summaryHeading: (firstDay: string, lastDay: string): string => `Summary for ${firstDay} to ${lastDay}`,
    previousBalance: "Previous balance",
    purchases: "Purchases",
    cashback: "Cashback",
    refunds: "Refunds",
    cashbackReversed: "Cashback on refunded purchases",
    payments: "Payments",
    adjustments: "Adjustments",
    termsHeading: "How much to pay",
    advice: (dueDate: string): string =>
      `Pay the total due by ${dueDate}, and this period's purchases bear no interest. Pay at least the minimum due to keep using your line. There is no late fee.`,
    adjustmentsNote:
      "Adjustments are overpayments that became money owed to you, reversed payments, and interest removed because a payment was confirmed late.",
    transactionsHeading: "Transactions",
    description: "Description",
    payment: "Payment",
    refundFrom: (store: string): string => `Refund from ${store}`,
    interestHeading: (monthlyRate: string, daysPerMonth: number): string =>
      `Balances that bore interest, at ${monthlyRate} ÷ ${daysPerMonth} a day`,
    dayCount: "Days",
    unpaidPurchases: "Unpaid purchases",
  },
  deposit: {
    title: "Certificate of time deposit",
    statement: (issuer: string, customer: string, principal: string): string =>
      `${issuer} certifies that it holds a time deposit of ${principal} in the name of ${customer}, on the terms below. This certificate is not negotiable or transferable.`,
    earlyWithdrawal: (rate: string): string =>
      `If withdrawn before maturity, the deposit earns ${rate} a year, less tax, for the days held. It earns no interest after maturity.`,
    withdrawalRequested: (day: string): string =>
      `A withdrawal was requested on ${day} and has not been paid yet.`,
    termsHeading: "Terms",
    openedOn: "Opening date",
    maturityDate: "Maturity date",
    days: (dayCount: number): string => `${dayCount} days`,
    maturityHeading: "At maturity",
    grossInterest: "Gross interest",
    tax: (rate: string): string => `Withholding tax (${rate})`,
    netInterest: "Net interest",
    maturityAmount: "Principal and net interest",
  },
};
