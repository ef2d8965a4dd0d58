import type { CreditLine } from "@lending/core/api/credit-line.ts";
import { MONTHLY_CASHBACK_CAP } from "@lending/core/credit-line/cashback.ts";
import { MAX_INTEREST_FREE_DAYS } from "@lending/core/credit-line/cycle.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { Card } from "../../ui/card.tsx";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Row } from "../../ui/row.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { CloseLineButton } from "./close-line-button.tsx";
import { useCreditLine } from "./queries.ts";
import { RateChangeNotice } from "./rate-change-notice.tsx";

export function CreditTermsScreen({ route }: ScreenProps<"CreditTerms">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("creditLine.terms.title")}>
      <Loaded query={useCreditLine(route.params?.id)}>
        {(line) => (
          <ScreenBody>
            <Stack>
              <RateChangeNotice line={line} />
              <TermsCard line={line} />
              <IssuerDetails issuer={line.issuer} />
            </Stack>
            <CloseLineButton line={line} />
          </ScreenBody>
        )}
      </Loaded>
    </Screen>
  );
}

function TermsCard({ line }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row label={t("creditLine.terms.limit")} value={format.limit(line.limit)} />
      <Row
        label={t("creditLine.terms.interestFree")}
        value={t("creditLine.terms.upToDays", { dayCount: MAX_INTEREST_FREE_DAYS })}
      />
      <Row
        label={t("creditLine.terms.monthlyRate")}
        hint={t("creditLine.terms.monthlyRateHint")}
        value={format.percent(line.monthlyRate)}
      />
      <Row
        label={t("creditLine.terms.statementDay")}
        hint={t("creditLine.terms.statementDayHint")}
        value={String(line.statementDay)}
      />
      <Row
        label={t("creditLine.cashback")}
        hint={t("creditLine.terms.cashbackHint", { cap: MONTHLY_CASHBACK_CAP })}
        value={format.percent(line.cashbackRate)}
      />
      <Row
        label={t("creditLine.terms.fees")}
        hint={t("creditLine.terms.feesHint")}
        value={t("creditLine.terms.none")}
      />
    </Card>
  );
}
