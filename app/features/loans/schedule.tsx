import type { Loan } from "@lending/core/api/loans.ts";
import type { LoanPosition } from "@lending/core/loan/position.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { ListCard } from "../../ui/card.tsx";
import { Section } from "../../ui/layout.tsx";
import { InstallmentRow } from "./installment-row.tsx";
import { getScheduleWindow } from "./schedule-window.ts";

export function Schedule({ loan, position }: { loan: Loan; position: LoanPosition }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const installments = isExpanded ? position.installments : getScheduleWindow(position.installments);
  return (
    <Section title={t("loans.schedule.title")}>
      <ListCard>
        {installments.map((installment) => (
          <InstallmentRow key={installment.id} loan={loan} installment={installment} />
        ))}
      </ListCard>
      {installments.length < loan.termMonths && (
        <Button
          variant="text"
          label={t("loans.schedule.showAll", { termMonths: loan.termMonths })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
