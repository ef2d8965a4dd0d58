import type { CreditCode } from "@lending/core/api/credit-line.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHasPassed } from "../../api/use-server-time.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import { Code } from "../../ui/code.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { PendingIllustration, SuccessIllustration } from "../../ui/illustrations/states.tsx";
import { Divider, Stack } from "../../ui/layout.tsx";
import { Loaded, LoadedSection } from "../../ui/loaded.tsx";
import { Row } from "../../ui/row.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Caption, Heading } from "../../ui/text.tsx";
import { useAnnouncement } from "../../ui/use-announcement.ts";
import { CodeCountdown } from "./code-countdown.tsx";
import { usePolledCreditCode, useTransaction } from "./queries.ts";
import { TransactionDetails } from "./transaction-details.tsx";

const SUCCESS_ILLUSTRATION_HEIGHT = 112;

type Navigation = ScreenProps<"CreditCode">["navigation"];

export function CreditCodeScreen({ route }: ScreenProps<"CreditCode">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("creditLine.code.title")}>
      <Loaded query={usePolledCreditCode(route.params.id)}>
        {(creditCode) => <CodeState creditCode={creditCode} />}
      </Loaded>
    </Screen>
  );
}

function CodeState({ creditCode }: { creditCode: CreditCode }): ReactNode {
  const { t } = useTranslation();
  const { status, code, amount, expiresAt, creditTxnId } = creditCode;
  const isExpired = useHasPassed(expiresAt);
  if (creditTxnId) return <UsedCode creditTxnId={creditTxnId} />;
  if (status === "void") return <UnusableCode reason="void" />;
  if (code === null || isExpired) return <UnusableCode reason="expired" />;
  return (
    <ScreenBody>
      <Stack>
        <Card>
          <Heading align="center">{t("applications.code.title")}</Heading>
          <Code code={code} expiresAt={expiresAt} />
          <Divider />
          <Row label={t("creditLine.code.paysUpTo")} value={amount} />
          <CodeCountdown expiresAt={expiresAt} />
        </Card>
        <Caption align="center">{t("creditLine.code.warning")}</Caption>
      </Stack>
    </ScreenBody>
  );
}

function UsedCode({ creditTxnId }: { creditTxnId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const transactionQuery = useTransaction(creditTxnId);
  useAnnouncement(t("creditLine.code.used"));
  return (
    <ScreenBody footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
      <Stack gap="lg">
        <SuccessIllustration height={SUCCESS_ILLUSTRATION_HEIGHT} />
        <Heading variant="title" align="center">
          {t("creditLine.code.used")}
        </Heading>
        <LoadedSection query={transactionQuery}>
          {(transaction) => <TransactionDetails transaction={transaction} />}
        </LoadedSection>
      </Stack>
    </ScreenBody>
  );
}

function UnusableCode({ reason }: { reason: "void" | "expired" }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <ScreenBody
      footer={
        <Button
          label={t("creditLine.code.getNew")}
          requiresConnection
          onPress={() => navigation.replace("UseCredit")}
        />
      }
    >
      <EmptyState
        illustration={PendingIllustration}
        title={t(`creditLine.code.${reason}.title`)}
        message={t(`creditLine.code.${reason}.message`)}
      />
    </ScreenBody>
  );
}
