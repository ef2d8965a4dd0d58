import type { TimeDeposit } from "@lending/core/api/deposits.ts";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../ui/card.tsx";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Section } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";

export function DepositConditions({
  issuer,
  earlyWithdrawalRate,
}: Pick<TimeDeposit, "issuer" | "earlyWithdrawalRate">): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("deposits.conditions.title")}>
      <ListCard>
        <ListRow
          icon={CalendarCheck}
          title={t("deposits.conditions.maturity")}
          subtitle={t("deposits.conditions.maturityDetail")}
        />
        <ListRow
          icon={LockOpen}
          title={t("deposits.conditions.early")}
          subtitle={t("deposits.conditions.earlyDetail", { rate: earlyWithdrawalRate })}
        />
      </ListCard>
      <IssuerDetails issuer={issuer} />
    </Section>
  );
}
