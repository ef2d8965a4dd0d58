import type { Payout } from "@lending/core/api/payouts.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/card.tsx";
import {
  PendingIllustration,
  ProblemIllustration,
  SuccessIllustration,
} from "../../ui/illustrations/states.tsx";
import { Divider, Stack } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ReferenceRow } from "../../ui/reference-row.tsx";
import { ResultHeader } from "../../ui/result-header.tsx";
import { Row } from "../../ui/row.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { usePayout } from "./queries.ts";

const STATUS_ILLUSTRATIONS = {
  requested: PendingIllustration,
  paid: SuccessIllustration,
  declined: ProblemIllustration,
};

export function PayoutScreen({ navigation, route }: ScreenProps<"Payout">): ReactNode {
  const { t } = useTranslation();

  function renderAction({ status, depositId }: Payout): ReactNode {
    if (status !== "declined") return <Button label={t("common.done")} onPress={() => navigation.goBack()} />;
    return (
      <Button
        label={t("payouts.requestAgain")}
        requiresConnection
        onPress={() => navigation.replace("PayoutForm", { depositId: depositId ?? undefined })}
      />
    );
  }

  return (
    <Screen title={t("payouts.title")}>
      <Loaded query={usePayout(route.params.id)}>
        {(payout) => (
          <ScreenBody footer={renderAction(payout)}>
            <ResultHeader
              illustration={STATUS_ILLUSTRATIONS[payout.status]}
              title={t(`payouts.${payout.status}.title`)}
              amount={payout.amount}
              message={t(`payouts.${payout.status}.message`)}
            />
            <Stack>
              {payout.note ? <Notice tone="neutral" title={t("payouts.note")} message={payout.note} /> : null}
              <PayoutDetails payout={payout} />
            </Stack>
          </ScreenBody>
        )}
      </Loaded>
    </Screen>
  );
}

function PayoutDetails({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, reference, decidedAt } = payout;
  return (
    <Card>
      {reference !== null && (
        <>
          <ReferenceRow reference={reference} />
          <Divider />
        </>
      )}
      <Row label={t("payouts.institution")} value={payout.institution} />
      <Row
        label={t("payouts.accountNumber")}
        value={t("payouts.numberEnding", { digits: payout.accountNumberEnding })}
      />
      <Row label={t("payouts.accountName")} value={payout.accountName} />
      <Row
        label={t("payouts.source")}
        value={t(payout.depositId ? "common.product.deposit" : "home.owed.title")}
      />
      <Row label={t("payouts.requestedAt")} value={format.instant(payout.createdAt)} />
      {status === "paid" && decidedAt !== null && (
        <Row label={t("payouts.sentAt")} value={format.instant(decidedAt)} />
      )}
    </Card>
  );
}
