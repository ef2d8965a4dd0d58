import type { Statement } from "@lending/core/api/credit-line.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { EmptyState } from "../../ui/empty-state.tsx";
import { EmptyIllustration } from "../../ui/illustrations/states.tsx";
import { Divider } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Money } from "../../ui/money.tsx";
import { PagedList } from "../../ui/paged-list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { useStatements } from "./queries.ts";
import { StatementChip } from "./statement-chip.tsx";

export function StatementsScreen({ route }: ScreenProps<"Statements">): ReactNode {
  const { t } = useTranslation();
  const statementsQuery = useStatements(route.params?.id);
  return (
    <Screen title={t("creditLine.statements.title")}>
      <Loaded query={statementsQuery} skeleton="list">
        {() => (
          <PagedList
            query={statementsQuery}
            getKey={(statement) => statement.id}
            empty={<EmptyState illustration={EmptyIllustration} message={t("creditLine.statements.empty")} />}
            renderItem={(statement, previous) => (
              <>
                {previous && <Divider />}
                <StatementRow statement={statement} />
              </>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function StatementRow({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <ListRow
      title={format.longDay(statement.periodEnd)}
      subtitle={t("common.due.later", { day: statement.dueDate })}
      onPress={() => navigation.navigate("Statement", { id: statement.id })}
      trailing={
        <>
          <Money amount={statement.totalDue} />
          <StatementChip statement={statement} />
        </>
      }
    />
  );
}
