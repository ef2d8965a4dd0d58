import type { Translation } from "../../i18n/translation.ts";
import type { activity as english } from "./text.en.ts";

export const activity: Translation<typeof english> = {
  title: "Aktibidad",
  filter: "I-filter ayon sa uri",
  showAll: "Ipakita lahat",
  empty: "Dito lalabas ang mga bayad, binili, cashback at raffle entry mo.",
  emptyKind: "Wala ka pang ganitong aktibidad.",
  kinds: {
    all: "Lahat",
    repayment: "Mga bayad",
    disbursement: "Mga bagong loan",
    purchase: "Mga binili sa credit",
    cashback: "Cashback",
    refund: "Mga refund",
    payout: "Mga payout",
    raffle_entry: "Mga raffle entry",
  },
  row: {
    payment: "Bayad",
    funding: "Pondo",
    disbursement: "Bagong loan",
    purchase: "Binili",
    cashback: "Cashback",
    reducedCashback: "{{amount, money}} na lang dahil sa refund",
    refund: "Refund",
    payout: "Payout",
    withdrawal: "Withdrawal",
    raffleEntry: "Raffle entry",
  },
};
