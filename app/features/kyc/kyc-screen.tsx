import type { User } from "@lending/core/api/customers.ts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../api/use-me.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { IdentityIllustration } from "../../ui/illustrations/onboarding.tsx";
import { PendingIllustration, SuccessIllustration } from "../../ui/illustrations/states.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Introduction } from "./introduction.tsx";
import { PROFILE_DRAFT, toProfileValues, UPLOADED_PHOTOS_DRAFT } from "./profile-values.ts";
import { ReviewerNote } from "./reviewer-note.tsx";

export function KycScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMe();
  return (
    <Screen title={t(query.data?.kycStatus === "none" ? "kyc.title" : "kyc.statusTitle")}>
      <Loaded query={query}>
        {(user) => {
          if (user.kycStatus === "none") return <Introduction />;
          if (user.kycStatus === "rejected") return <RejectedKyc user={user} />;
          return <SubmittedKyc status={user.kycStatus} />;
        }}
      </Loaded>
    </Screen>
  );
}

function SubmittedKyc({ status }: { status: "pending" | "verified" }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
      <EmptyState
        illustration={status === "pending" ? PendingIllustration : SuccessIllustration}
        title={t(`kyc.${status}.title`)}
        message={t(`kyc.${status}.message`)}
      />
    </ScreenBody>
  );
}

function RejectedKyc({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileDraft = useDraft(PROFILE_DRAFT);
  const photosDraft = useDraft(UPLOADED_PHOTOS_DRAFT);

  function startResubmission(): void {
    if (!profileDraft.isStarted) {
      profileDraft.updateDraft(toProfileValues(user));
      // The server submits a photo again unless it is retaken.
      photosDraft.updateDraft({ id: true, selfie: true });
    }
    navigation.navigate("KycReview");
  }

  return (
    <ScreenBody footer={<Button label={t("kyc.rejected.action")} onPress={startResubmission} />}>
      <EmptyState
        illustration={IdentityIllustration}
        title={t("kyc.rejected.title")}
        message={t("kyc.rejected.message")}
      >
        <ReviewerNote note={user.reviewNote} />
      </EmptyState>
    </ScreenBody>
  );
}
