import type { KycStatus } from "@lending/core/profile.ts";
import { useNavigation } from "@react-navigation/native";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { HeroCard } from "../../ui/card.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { Caption, Heading } from "../../ui/text.tsx";

export function KycPrompt({ status }: { status: KycStatus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status === "verified") return null;
  const title = t(`home.kyc.${status}.title`);
  const message = t(`home.kyc.${status}.message`);
  if (status === "pending") return <Notice icon={Hourglass} title={title} message={message} />;
  return (
    <HeroCard>
      <Stack gap="xs">
        <Heading>{title}</Heading>
        <Caption>{message}</Caption>
      </Stack>
      <Button label={t(`home.kyc.${status}.action`)} onPress={() => navigation.navigate("Kyc")} />
    </HeroCard>
  );
}
