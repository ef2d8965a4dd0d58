import type { FeedItem } from "@lending/core/api/notifications.ts";
import { addAmounts } from "@lending/core/money.ts";
import type { TFunction } from "i18next";
import { type Destination, getAccountDestination } from "../../navigation/destination.ts";

interface FeedItemDescription {
  /** May appear on a lock screen, so it never contains an amount. */
  title: string;
  detail: string;
  destination: Destination;
}

const KNOWN_TYPES: Record<FeedItem["type"], true> = {
  installment_due: true,
  payment_result: true,
  charges_lifted: true,
  application_decision: true,
  raffle_entry: true,
  raffle_prize: true,
  kyc_decision: true,
  deposit_matured: true,
  payout_result: true,
  refund: true,
  new_sign_in: true,
};

/** A newer server may send a type that this version cannot describe. */
export function isKnownFeedItem({ type }: FeedItem): boolean {
  return type in KNOWN_TYPES;
}

export function describeFeedItem(t: TFunction, item: FeedItem): FeedItemDescription {
  switch (item.type) {
    case "installment_due":
      return {
        title: t("notifications.due.title"),
        detail: t("notifications.due.detail", {
          product: t(`common.product.${item.product}`),
          amount: item.amount,
          dueDate: item.dueDate,
        }),
        destination: getAccountDestination(item),
      };
    case "payment_result":
      return {
        title: t(`notifications.payment.${item.status}.title`),
        detail: t(`notifications.payment.${item.status}.detail`, { amount: item.amount }),
        destination: { name: "Repayment", params: { id: item.repaymentId } },
      };
    case "charges_lifted":
      return {
        title: t("notifications.chargesLifted.title"),
        detail: t("notifications.chargesLifted.detail", { amount: addAmounts(item.penalty, item.interest) }),
        destination: { name: "Repayment", params: { id: item.repaymentId } },
      };
    case "application_decision":
      return {
        title: t(`notifications.application.${item.status}.title`),
        detail: t(`notifications.application.${item.status}.detail`, {
          product: t(`common.product.${item.product}`),
        }),
        destination: { name: "Application", params: { id: item.applicationId } },
      };
    case "raffle_entry":
      return {
        title: t("notifications.raffleEntry"),
        detail: t(`raffle.earnedBy.${item.reason}`),
        destination: { name: "Raffle", params: { id: item.raffleId } },
      };
    case "raffle_prize":
      return {
        title: t("notifications.rafflePrize"),
        detail: item.prize,
        destination: { name: "Raffle", params: { id: item.raffleId } },
      };
    case "kyc_decision":
      return {
        title: t(`notifications.kyc.${item.status}.title`),
        detail: t(`notifications.kyc.${item.status}.detail`),
        destination: { name: "Kyc" },
      };
    case "deposit_matured":
      return {
        title: t("notifications.matured.title"),
        detail: t("notifications.matured.detail", { amount: item.amount }),
        destination: { name: "Deposit", params: { id: item.depositId } },
      };
    case "payout_result":
      return {
        title: t(`notifications.payout.${item.status}.title`),
        detail: t(`notifications.payout.${item.status}.detail`, { amount: item.amount }),
        destination: { name: "Payout", params: { id: item.payoutId } },
      };
    case "refund":
      return {
        title: t("notifications.refund.title"),
        detail: t("notifications.refund.detail", {
          product: t(`common.product.${item.product}`),
          amount: item.amount,
        }),
        destination: getAccountDestination(item),
      };
    case "new_sign_in":
      return {
        title: t("notifications.signIn.title"),
        detail: t("notifications.signIn.detail"),
        destination: { name: "OtherPhones" },
      };
  }
}
