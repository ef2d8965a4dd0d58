import type { CreditLine } from "@lending/core/api/credit-line.ts";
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
import { TermRow } from "../../ui/term-row.tsx";
import { CreditRates } from "../products/offer-rates.tsx";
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
              <CreditRates offer={line} />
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
      <Row isTotal label={t("creditLine.terms.limit")} value={format.limit(line.limit)} />
      <TermRow
        label={t("creditLine.terms.statementDay")}
        value={String(line.statementDay)}
        meaning={t("creditLine.terms.statementDayMeaning")}
      />
    </Card>
  );
}
