import type { ActivityItem } from "@lending/core/api/activity.ts";
import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Coins from "lucide-react-native/icons/coins";
import Ticket from "lucide-react-native/icons/ticket";
import Undo2 from "lucide-react-native/icons/undo-2";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type Destination, getAccountDestination } from "../../navigation/destination.ts";
import { useOpenDestination } from "../../navigation/use-open-destination.ts";
import { ListRow } from "../../ui/list-row.tsx";
import { Money } from "../../ui/money.tsx";
import { PRODUCT_ICONS } from "../../ui/product-visuals.ts";
import { StatusChip } from "../../ui/status-chip.tsx";
import type { Tone } from "../../ui/tokens.ts";

interface RowContent {
  icon: LucideIcon;
  iconTone?: Tone;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  destination: Destination;
}

/** Memoized, so that loading a page does not render the visible rows again. */
export const ActivityRow = memo(function ActivityRow({ item }: { item: ActivityItem }): ReactNode {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const { destination, ...rowProps } = getRowContent(t, item);
  return <ListRow {...rowProps} onPress={() => openDestination(destination)} />;
});

function getRowContent(t: TFunction, item: ActivityItem): RowContent {
  switch (item.type) {
    case "repayment":
      return {
        icon: ArrowUpRight,
        title: t(item.product === "deposit" ? "activity.row.funding" : "activity.row.payment"),
        subtitle: t(`common.product.${item.product}`),
        trailing: <TransferAmount item={item} />,
        destination: { name: "Repayment", params: { id: item.repaymentId } },
      };
    case "disbursement":
      return {
        icon: PRODUCT_ICONS[item.product],
        title: t("activity.row.disbursement"),
        subtitle: item.storeName,
        trailing: <Money amount={item.amount} />,
        destination: { name: "Loan", params: { id: item.loanId } },
      };
    case "purchase":
      return {
        icon: PRODUCT_ICONS.credit,
        title: t("activity.row.purchase"),
        subtitle: item.storeName,
        trailing: <Money amount={item.amount} />,
        destination: { name: "CreditTransaction", params: { id: item.creditTxnId } },
      };
    case "cashback":
      return {
        icon: Coins,
        iconTone: "reward",
        title: t("activity.row.cashback"),
        subtitle:
          item.amountAfterRefunds === item.amount
            ? item.storeName
            : t("activity.row.reducedCashback", { amount: item.amountAfterRefunds }),
        trailing: <Money isGain amount={item.amount} />,
        destination: { name: "CreditTransaction", params: { id: item.creditTxnId } },
      };
    case "refund":
      return {
        icon: Undo2,
        iconTone: "positive",
        title: t("activity.row.refund"),
        subtitle: item.storeName,
        trailing: <Money isGain amount={item.amount} />,
        destination: getAccountDestination(item),
      };
    case "payout":
      return {
        icon: ArrowDownLeft,
        title: t(item.depositId ? "activity.row.withdrawal" : "activity.row.payout"),
        subtitle: item.institution,
        trailing: <TransferAmount item={item} />,
        destination: { name: "Payout", params: { id: item.payoutId } },
      };
    case "raffle_entry":
      return {
        icon: Ticket,
        iconTone: "reward",
        title: t("activity.row.raffleEntry"),
        subtitle: t(`raffle.earnedBy.${item.reason}`),
        destination: { name: "Raffle", params: { id: item.raffleId } },
      };
  }
}

/** A completed transfer is the usual case, so only the others show their status. */
function TransferAmount({
  item: { amount, status },
}: {
  item: Extract<ActivityItem, { status: string }>;
}): ReactNode {
  if (status === "succeeded" || status === "paid") return <Money amount={amount} />;
  return (
    <>
      <Money color="textMuted" amount={amount} />
      <StatusChip status={status} />
    </>
  );
}
