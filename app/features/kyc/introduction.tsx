import { useNavigation } from "@react-navigation/native";
import IdCard from "lucide-react-native/icons/id-card";
import Lock from "lucide-react-native/icons/lock";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../api/use-server-time.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { Button } from "../../ui/button.tsx";
import { ListCard } from "../../ui/card.tsx";
import { IdentityIllustration } from "../../ui/illustrations/onboarding.tsx";
import { Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Text } from "../../ui/text.tsx";
import { PROFILE_DRAFT, UPLOADED_PHOTOS_DRAFT } from "./profile-values.ts";
import { findIncompleteStep } from "./steps.ts";

export function Introduction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { values, isStarted } = useDraft(PROFILE_DRAFT);
  const { values: uploadedPhotos } = useDraft(UPLOADED_PHOTOS_DRAFT);
  const today = useToday();

  function openIncompleteStep(): void {
    const step = findIncompleteStep(values, uploadedPhotos, today);
    if (step) navigation.navigate("KycStep", { step });
    else navigation.navigate("KycReview");
  }

  return (
    <ScreenBody
      footer={
        <>
          <Button
            label={t(isStarted ? "kyc.intro.resume" : "kyc.intro.start")}
            onPress={openIncompleteStep}
          />
          <Button variant="text" label={t("kyc.intro.later")} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Stack>
        <IdentityIllustration height={112} />
        <Text color="textMuted" align="center">
          {t("kyc.intro.message")}
        </Text>
      </Stack>
      <ListCard>
        <ListRow icon={UserRound} title={t("kyc.intro.details")} subtitle={t("kyc.intro.detailsHint")} />
        <ListRow icon={IdCard} title={t("kyc.intro.photos")} subtitle={t("kyc.intro.photosHint")} />
        <ListRow
          icon={Lock}
          title={t("kyc.intro.privacy")}
          subtitle={t("kyc.intro.privacyHint")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </ListCard>
    </ScreenBody>
  );
}
