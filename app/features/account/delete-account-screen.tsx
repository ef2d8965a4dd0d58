import type { DeletionRefusal } from "@lending/core/api/deletion.ts";
import type { Refusal } from "@lending/core/api/refusal.ts";
import { RETENTION_YEARS } from "@lending/core/profile.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../api/errors.ts";
import { describeRefusal } from "../../i18n/describe-refusal.ts";
import type { ScreenProps, TabParams } from "../../navigation/params.ts";
import { useRuntime } from "../../runtime/contexts.ts";
import { Button } from "../../ui/button.tsx";
import { Confirmation } from "../../ui/confirmation.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { PendingIllustration } from "../../ui/illustrations/states.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Heading, Text } from "../../ui/text.tsx";
import { showToast } from "../../ui/toast.tsx";
import { useDeleteAccount } from "./queries.ts";

/** The tab on which the customer can resolve each refusal. */
const RESOLUTION_TABS: Partial<Record<Refusal["code"], "Home" | "Activity">> = {
  deletion_loan_balance: "Home",
  deletion_credit_balance: "Home",
  deletion_deposit_balance: "Home",
  deletion_money_owed: "Home",
  deletion_payment_pending: "Activity",
  deletion_payout_pending: "Activity",
} satisfies Record<DeletionRefusal["code"], keyof TabParams>;

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount(async () => {
    await sessions.signOut();
    showToast("success", t("account.deletion.done"));
  });

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  const refusal = deletion.error instanceof ApiError ? deletion.error.refusal : undefined;
  const resolutionTab = refusal && RESOLUTION_TABS[refusal.code];
  if (refusal && resolutionTab) {
    return (
      <Screen title={t("account.deletion.title")}>
        <ScreenBody
          footer={
            <Button
              label={t(`account.deletion.goTo.${resolutionTab}`)}
              onPress={() => navigation.popTo("Tabs", { screen: resolutionTab })}
            />
          }
        >
          <EmptyState
            illustration={PendingIllustration}
            title={t("account.deletion.refused")}
            message={describeRefusal(t, refusal)}
          />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen title={t("account.deletion.title")}>
      <ScreenBody
        footer={
          <Button
            variant="danger"
            label={t("account.deletion.action")}
            requiresConnection
            isBusy={deletion.isPending}
            onPress={() => setIsConfirming(true)}
          />
        }
      >
        <Notice
          title={t("account.deletion.retentionTitle", { years: RETENTION_YEARS })}
          message={t("account.deletion.retention")}
        />
        <Stack gap="xs">
          <Heading>{t("account.deletion.effectsTitle")}</Heading>
          <Text color="textMuted">{t("account.deletion.effects")}</Text>
        </Stack>
        <Stack gap="xs">
          <Heading>{t("account.deletion.conditionsTitle")}</Heading>
          <Text color="textMuted">{t("account.deletion.conditions")}</Text>
        </Stack>
        <ErrorNotice error={deletion.error} onRetry={deletion.mutate} />
      </ScreenBody>
      <Confirmation
        isOpen={isConfirming}
        isDestructive
        title={t("account.deletion.confirmTitle")}
        message={t("account.deletion.confirmMessage")}
        confirmLabel={t("account.deletion.confirm")}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
