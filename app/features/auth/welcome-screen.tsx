import { parsePhone } from "@lending/core/phone.ts";
import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { LANGUAGE_NAMES, useLanguage } from "../../i18n/use-language.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { useRuntime } from "../../runtime/contexts.ts";
import { Button, LinkButton } from "../../ui/button.tsx";
import { Field } from "../../ui/form/field.tsx";
import type { ValidationResult } from "../../ui/form/use-field.ts";
import { WelcomeIllustration } from "../../ui/illustrations/welcome.tsx";
import { Split, Stack } from "../../ui/layout.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { ScreenFrame } from "../../ui/screen.tsx";
import { Caption, Heading, Text } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { useRequestOtp } from "./queries.ts";
import { SignInError } from "./sign-in-error.tsx";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation();
  const { isUnpinned } = useTheme();
  const { wasEndedByServer } = useStore(useRuntime().sessions.store);
  const { control, handleSubmit } = useForm({ defaultValues: { phoneText: "" } });
  const requestOtp = useRequestOtp();

  const submitPhone = handleSubmit(({ phoneText }) => {
    const phone = parsePhone(phoneText);
    if (typeof phone !== "string" || requestOtp.isPending) return;
    // Otherwise the keyboard stays open for the code field, and Android sends that screen no event to avoid it.
    Keyboard.dismiss();
    requestOtp.mutate(phone, { onSuccess: (sentOtp) => navigation.navigate("Otp", sentOtp) });
  });

  return (
    <ScreenFrame>
      <ScreenBody
        footer={
          <Button label={t("auth.welcome.sendCode")} isBusy={requestOtp.isPending} onPress={submitPhone} />
        }
      >
        <Stack gap="sm">
          <Split>
            <Text variant="heading">{t("common.appName")}</Text>
            <LanguageSwitch />
          </Split>
          {!isUnpinned && <WelcomeIllustration />}
        </Stack>
        <Stack gap="lg">
          <Heading variant="title">{t("auth.welcome.title")}</Heading>
          {wasEndedByServer && <Notice message={t("refusals.unauthorized")} />}
          <Field
            control={control}
            name="phoneText"
            label={t("auth.welcome.phoneLabel")}
            hint={t("auth.welcome.phoneHint")}
            validate={validatePhone}
            variant="heading"
            placeholder="09XX XXX XXXX"
            inputMode="tel"
            autoComplete="tel"
            maxLength={30}
            onSubmitEditing={() => void submitPhone()}
          />
          <SignInError mutation={requestOtp} onRetry={submitPhone} />
          <Caption>{t("auth.welcome.locationNote")}</Caption>
        </Stack>
      </ScreenBody>
    </ScreenFrame>
  );
}

function validatePhone(text: string): ValidationResult {
  const phone = parsePhone(text);
  return typeof phone === "string" ? undefined : phone;
}

function LanguageSwitch(): ReactNode {
  const { language, chooseLanguage } = useLanguage();
  const otherLanguage = language === "en" ? "fil" : "en";
  return (
    <LinkButton
      icon={Globe}
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => chooseLanguage(otherLanguage)}
    />
  );
}
