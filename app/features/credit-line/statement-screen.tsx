import type { StatementDetail } from "@lending/core/api/credit-line.ts";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { Card, HeroCard, ListCard } from "../../ui/card.tsx";
import { ExplainedRow } from "../../ui/explained.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PdfRow } from "../../ui/pdf-row.tsx";
import { Row } from "../../ui/row.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { describeMinimumDue } from "./explanations.ts";
import { PayButton } from "./pay-button.tsx";
import { useStatement } from "./queries.ts";
import { StatementChip } from "./statement-chip.tsx";
import { StatementEntries } from "./statement-entries.tsx";
import { StatementSummary } from "./statement-summary.tsx";

export function StatementScreen({ route }: ScreenProps<"Statement">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("creditLine.statement.title")}>
      <Loaded query={useStatement(route.params.id)}>
        {(statement) => (
          <StatementEntries
            statement={statement}
            header={
              <>
                <StatementOverview statement={statement} />
                <StatementSummary statement={statement} />
              </>
            }
            footer={<IssuerDetails issuer={statement.issuer} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function StatementOverview({ statement }: { statement: StatementDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack>
      <HeroCard>
        <HeroAmount
          label={t("creditLine.statement.totalOn", { day: statement.periodEnd })}
          amount={statement.totalDue}
          chip={<StatementChip statement={statement} />}
        />
        <Text variant="caption">{describeSettlement(t, statement)}</Text>
        {statement.status !== "paid" && <PayButton creditLineId={statement.creditLineId} />}
      </HeroCard>
      <Card>
        <ExplainedRow
          label={t("creditLine.minimumDue")}
          value={statement.minimumDue}
          explanation={describeMinimumDue(t, statement, statement.minimumDue)}
        />
        <Row label={t("creditLine.dueDate")} value={format.day(statement.dueDate)} />
        <Row label={t("creditLine.statement.paidSoFar")} value={statement.paid} />
      </Card>
      <ListCard>
        <PdfRow
          title={t("creditLine.statement.document")}
          route="GET /credit-line/statements/:id/statement.pdf"
          id={statement.id}
          fileName={`credit-statement-${statement.periodEnd}.pdf`}
        />
      </ListCard>
    </Stack>
  );
}

function describeSettlement(
  t: TFunction,
  { status, unpaid, unpaidMinimum, dueDate }: StatementDetail,
): string {
  if (unpaid === 0) return t("creditLine.statement.paidInFull");
  if (status === "paid") return t("creditLine.statement.carriedOver", { unpaid });
  if (status === "overdue") return t("creditLine.statement.overdue", { unpaidMinimum, dueDate });
  if (unpaidMinimum === 0) return t("creditLine.statement.openMinimumPaid", { unpaid, dueDate });
  return t("creditLine.statement.open", { unpaid, unpaidMinimum, dueDate });
}
