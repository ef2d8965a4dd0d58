import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { ProblemIllustration } from "../../ui/illustrations/states.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { EligibilityGate } from "../products/eligibility-gate.tsx";
import { CreditCodeForm } from "./credit-code-form.tsx";
import { useCreditLine } from "./queries.ts";

export function UseCreditScreen({ navigation, route: { params } }: ScreenProps<"UseCredit">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("creditLine.use.title")}>
      <EligibilityGate>
        <Loaded query={useCreditLine(params?.id)}>
          {(line) =>
            line.status === "active" ? (
              <CreditCodeForm line={line} onIssued={(id) => navigation.replace("CreditCode", { id })} />
            ) : (
              <ScreenBody
                footer={
                  <Button
                    label={t("creditLine.use.openLine")}
                    onPress={() => navigation.popTo("CreditLine", { id: line.id })}
                  />
                }
              >
                <EmptyState illustration={ProblemIllustration} message={t("refusals.line_not_active")} />
              </ScreenBody>
            )
          }
        </Loaded>
      </EligibilityGate>
    </Screen>
  );
}
