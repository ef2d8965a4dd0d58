import { formatPhone } from "@lending/core/phone.ts";
import { OTP_LENGTH, OTP_LIFETIME_MINUTES } from "@lending/core/sign-in.ts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { findRefusal, isTransientError } from "../../api/errors.ts";
import type { Coordinates } from "../../device.ts";
import { describeError } from "../../i18n/describe-refusal.ts";
import { preventLineBreaks } from "../../i18n/formatters.ts";
import { Button } from "../../ui/button.tsx";
import { Field } from "../../ui/form/field.tsx";
import { Stack } from "../../ui/layout.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Heading, Text } from "../../ui/text.tsx";
import { type SentOtp, useVerifyOtp } from "./queries.ts";
import { ResendOtp } from "./resend-otp.tsx";
import { SignInError } from "./sign-in-error.tsx";

interface OtpFormProps {
  sentOtp: SentOtp;
  location: Coordinates | undefined;
  onLocked: (retryAfterSeconds: number) => void;
}

export function OtpForm({ sentOtp, location, onLocked }: OtpFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const verifyOtp = useVerifyOtp();
  const { phone } = sentOtp;

  const submitCode = handleSubmit(({ code }) => {
    if (!verifyOtp.isPending) verifyOtp.mutate({ phone, code, location }, { onError: showRefusal });
  });

  function showRefusal(error: Error): void {
    if (isTransientError(error)) return;
    const lock = findRefusal(error, "sign_in_locked");
    if (lock) return onLocked(lock.retryAfterSeconds);
    // Emptied, so that the same wrong code cannot use up a second attempt.
    reset();
    setError("code", { message: describeError(t, error) });
  }

  return (
    <ScreenBody
      footer={<Button label={t("auth.otp.signIn")} isBusy={verifyOtp.isPending} onPress={submitCode} />}
    >
      <Stack gap="xs">
        <Heading variant="title">{t("auth.otp.title")}</Heading>
        <Text color="textMuted">
          {t("auth.otp.sentTo", { phone: preventLineBreaks(formatPhone(phone)) })}
        </Text>
      </Stack>
      <Stack>
        <Field
          control={control}
          name="code"
          label={t("auth.otp.codeLabel", { length: OTP_LENGTH })}
          hint={t("auth.otp.codeHint", { minutes: OTP_LIFETIME_MINUTES })}
          validate={(code) =>
            code.length < OTP_LENGTH ? t("auth.otp.codeIncomplete", { length: OTP_LENGTH }) : undefined
          }
          normalizeText={extractCode}
          onChangeText={(code) => {
            if (code.length === OTP_LENGTH) void submitCode();
          }}
          variant="figure"
          placeholder={"•".repeat(OTP_LENGTH)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
        {isTransientError(verifyOtp.failureReason) && (
          <SignInError mutation={verifyOtp} onRetry={submitCode} />
        )}
        <ResendOtp sentOtp={sentOtp} onResent={() => reset()} />
      </Stack>
    </ScreenBody>
  );
}

/** A pasted code may come with spaces, or with the rest of its SMS. */
function extractCode(text: string): string {
  return text.replace(/\D/g, "").slice(0, OTP_LENGTH);
}

const styles = StyleSheet.create({
  code: { letterSpacing: 12, fontVariant: ["tabular-nums"] },
});
