import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { findRefusal } from "../../api/errors.ts";
import { useMe } from "../../api/use-me.ts";
import { useToday } from "../../api/use-server-time.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { useSession } from "../../runtime/contexts.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { Button, LinkButton } from "../../ui/button.tsx";
import { ListCard } from "../../ui/card.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Caption } from "../../ui/text.tsx";
import { PhotoRow } from "./photo-row.tsx";
import { discardUploads, useIsUploading } from "./photo-uploads.ts";
import { parseKycRequest, PROFILE_DRAFT, UPLOADED_PHOTOS_DRAFT } from "./profile-values.ts";
import { useSubmitKyc } from "./queries.ts";
import { ReviewerNote } from "./reviewer-note.tsx";
import { findIncompleteStep, FORM_STEPS, type KycStep } from "./steps.ts";
import { SummaryRow } from "./summary-row.tsx";

export function ReviewScreen({ navigation }: ScreenProps<"KycReview">): ReactNode {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const { data: user } = useMe();
  const today = useToday();
  const profileDraft = useDraft(PROFILE_DRAFT);
  const photosDraft = useDraft(UPLOADED_PHOTOS_DRAFT);
  const isUploading = useIsUploading();
  const submission = useSubmitKyc();

  // The status decides, not the response: after a lost response the retry is refused, but the refetch shows success.
  const isSubmitted = user?.kycStatus === "pending" || user?.kycStatus === "verified";
  const closeReview = useEffectEvent(() => {
    navigation.popTo("Kyc");
    profileDraft.discardDraft();
    photosDraft.discardDraft();
    discardUploads(queryClient);
  });
  useEffect(() => {
    if (isSubmitted) closeReview();
  }, [isSubmitted]);

  function changeStep(step: KycStep): void {
    navigation.navigate("KycStep", { step, isChange: true });
  }

  function submitProfile(): void {
    // Going back from a step skips its validation.
    const incompleteStep = findIncompleteStep(profileDraft.values, photosDraft.values, today);
    const body = parseKycRequest(profileDraft.values, today);
    if (incompleteStep) changeStep(incompleteStep);
    else if (body) submission.mutate({ body }, { onError: markMissingPhoto });
  }

  /** The server deletes a photo that stays unsubmitted for a week. */
  function markMissingPhoto(error: Error): void {
    const refusal = findRefusal(error, "photo_missing");
    if (refusal) photosDraft.updateDraft({ [refusal.kind]: false });
  }

  return (
    <Screen title={t("kyc.review.title")}>
      <ScreenBody
        footer={
          <Button
            label={t("kyc.review.submit")}
            requiresConnection
            disabledReason={isUploading ? t("kyc.review.uploading") : undefined}
            isBusy={submission.isPending}
            onPress={submitProfile}
          />
        }
      >
        <ReviewerNote note={user?.reviewNote} />
        <ListCard>
          <PhotoRow kind="id" onRetake={() => changeStep("id")} />
          <PhotoRow kind="selfie" onRetake={() => changeStep("selfie")} />
          {FORM_STEPS.map((step) => (
            <SummaryRow
              key={step}
              step={step}
              values={profileDraft.values}
              onChange={() => changeStep(step)}
            />
          ))}
        </ListCard>
        <View>
          <Caption>{t("kyc.review.consent")}</Caption>
          <LinkButton label={t("account.privacy.title")} onPress={() => navigation.navigate("Privacy")} />
        </View>
        <ErrorNotice error={submission.error} onRetry={submitProfile} />
      </ScreenBody>
    </Screen>
  );
}
