import { RETENTION_YEARS } from "@lending/core/profile.ts";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Caption, Heading, Text } from "../../ui/text.tsx";

const TOPICS = ["collected", "purpose", "location", "recipients", "phone", "retention", "rights"] as const;

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("account.privacy.title")}>
      <ScreenBody>
        <Notice tone="positive" icon={ShieldCheck} message={t("account.privacy.summary")} />
        {TOPICS.map((topic) => (
          <Stack key={topic} gap="xs">
            <Heading>{t(`account.privacy.${topic}.title`)}</Heading>
            <Text color="textMuted">{t(`account.privacy.${topic}.text`, { years: RETENTION_YEARS })}</Text>
          </Stack>
        ))}
        <Button
          variant="secondary"
          label={t("account.contact.title")}
          onPress={() => navigation.navigate("Contact")}
        />
        <Caption>{t("account.privacy.credits")}</Caption>
      </ScreenBody>
    </Screen>
  );
}
