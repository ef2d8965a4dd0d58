import { type Centavos, ZERO } from "@lending/core/money.ts";
import { MAX_INSTITUTION_LENGTH, parseAccountNumber } from "@lending/core/payout.ts";
import { useNavigation } from "@react-navigation/native";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { ScreenProps } from "../../navigation/params.ts";
import type { DraftDefinition } from "../../runtime/draft.ts";
import { useDraft, useDraftForm } from "../../runtime/use-draft.ts";
import { Button } from "../../ui/button.tsx";
import { HeroCard } from "../../ui/card.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { Field } from "../../ui/form/field.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Sheet } from "../../ui/sheet.tsx";
import { Caption } from "../../ui/text.tsx";
import { useHome } from "../home/queries.ts";
import { type PayoutDestination, PayoutReview } from "./payout-review.tsx";
import type { PayoutMutation } from "./queries.ts";

const PAYOUT_DRAFT: DraftDefinition<PayoutDestination> = {
  name: "payout",
  emptyValues: { institution: "", accountNumber: "" },
  isSensitive: true,
};

interface PayoutFormProps {
  amount: Centavos;
  depositId?: string;
  forgoneInterest?: Centavos;
  mutation: PayoutMutation;
}

export function PayoutForm({
  amount,
  depositId,
  forgoneInterest = ZERO,
  mutation,
}: PayoutFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"PayoutForm">["navigation"]>();
  const accountName = useHome().data?.fullName;
  const { control, handleSubmit, setFocus } = useDraftForm(PAYOUT_DRAFT);
  const { values: destination, discardDraft } = useDraft(PAYOUT_DRAFT);
  const [isReviewing, setIsReviewing] = useState(false);

  const openReview = handleSubmit(() => {
    Keyboard.dismiss();
    setIsReviewing(true);
  });

  function requestPayout(): void {
    setIsReviewing(false);
    mutation.mutate(
      { body: { ...destination, depositId } },
      {
        onSuccess: ({ id }) => {
          discardDraft();
          navigation.replace("Payout", { id });
        },
      },
    );
  }

  return (
    <ScreenBody
      footer={
        <Button
          label={t("common.continue")}
          requiresConnection
          isBusy={mutation.isPending}
          onPress={openReview}
        />
      }
    >
      <HeroCard>
        <View>
          <HeroAmount label={t("payouts.form.amount")} amount={amount} />
          {forgoneInterest > 0 && <Caption>{t("payouts.form.forgoneInterest", { forgoneInterest })}</Caption>}
        </View>
      </HeroCard>
      <Stack gap="lg">
        <Field
          control={control}
          name="institution"
          label={t("payouts.institution")}
          hint={t("payouts.form.institutionHint")}
          validate={(text) => (text.trim() ? undefined : t("payouts.form.institutionMissing"))}
          maxLength={MAX_INSTITUTION_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("accountNumber")}
        />
        <Field
          control={control}
          name="accountNumber"
          label={t("payouts.form.accountNumber")}
          validate={(text) => (parseAccountNumber(text) ? undefined : t("payouts.form.accountNumberInvalid"))}
          inputMode="numeric"
          autoComplete="off"
          maxLength={30}
          onSubmitEditing={() => void openReview()}
        />
        {accountName && <Notice icon={ShieldCheck} message={t("payouts.form.ownAccount", { accountName })} />}
      </Stack>
      <ErrorNotice error={mutation.error} onRetry={openReview} />
      <Sheet isOpen={isReviewing} title={t("payouts.review.title")} onClose={() => setIsReviewing(false)}>
        <PayoutReview
          amount={amount}
          destination={destination}
          onUnlocked={requestPayout}
          onChange={() => setIsReviewing(false)}
        />
      </Sheet>
    </ScreenBody>
  );
}
