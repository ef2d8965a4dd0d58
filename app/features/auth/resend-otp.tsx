import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSecondsUntil } from "../../api/use-server-time.ts";
import { Button } from "../../ui/button.tsx";
import { Caption } from "../../ui/text.tsx";
import { showToast } from "../../ui/toast.tsx";
import { type SentOtp, useRequestOtp } from "./queries.ts";
import { SignInError } from "./sign-in-error.tsx";

export function ResendOtp({ sentOtp, onResent }: { sentOtp: SentOtp; onResent: () => void }): ReactNode {
  const { t } = useTranslation();
  const requestOtp = useRequestOtp();
  const seconds = useSecondsUntil((requestOtp.data ?? sentOtp).resendAt);

  function resendCode(): void {
    requestOtp.mutate(sentOtp.phone, {
      onSuccess: () => {
        showToast("success", t("auth.otp.resent"));
        onResent();
      },
    });
  }

  if (seconds > 0) return <Caption>{t("auth.otp.resendIn", { seconds })}</Caption>;
  return (
    <>
      <SignInError mutation={requestOtp} onRetry={resendCode} />
      <Button
        variant="secondary"
        label={t("auth.otp.resend")}
        isBusy={requestOtp.isPending}
        onPress={resendCode}
      />
    </>
  );
}
