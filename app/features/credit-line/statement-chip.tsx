import type { Statement } from "@lending/core/api/credit-line.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../ui/status-chip.tsx";

export function StatementChip({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const isOnlyMinimumPaid = statement.status === "paid" && statement.unpaid > 0;
  return (
    <StatusChip
      status={statement.status}
      label={isOnlyMinimumPaid ? t("creditLine.statement.minimumPaid") : undefined}
    />
  );
}
