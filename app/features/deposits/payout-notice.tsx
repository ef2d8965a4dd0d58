import type { Payout } from "@lending/core/api/payouts.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../ui/notice.tsx";

const TONES = { requested: "action", declined: "caution", paid: "positive" } as const;

/** The state of a deposit's latest withdrawal request. */
export function PayoutNotice({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, amount, institution, accountNumberEnding, note } = payout;
  return (
    <Notice
      tone={TONES[status]}
      title={t(`deposits.payout.${status}`)}
      message={
        status === "declined"
          ? t("deposits.payout.declinedDetail", { note: note ?? "" })
          : t("deposits.payout.destination", { amount, institution, accountNumberEnding })
      }
      action={{ label: t("deposits.payout.view"), onPress: () => navigation.navigate("Payout", { id }) }}
    />
  );
}
