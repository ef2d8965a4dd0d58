import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isTransientError } from "../../api/errors.ts";
import { ErrorNotice } from "../../ui/error-notice.tsx";

interface SignInErrorProps {
  /** `failureReason` is set from the first failed attempt, while the mutation is still retrying. */
  mutation: { failureReason: Error | null; isPending: boolean };
  onRetry: () => unknown;
}

export function SignInError({
  mutation: { failureReason, isPending },
  onRetry,
}: SignInErrorProps): ReactNode {
  const { t } = useTranslation();
  if (!isTransientError(failureReason)) return <ErrorNotice error={failureReason} />;
  const title = t("auth.unavailable.title");
  if (isPending)
    return <ErrorNotice error={failureReason} title={title} message={t("auth.unavailable.retrying")} />;
  return <ErrorNotice error={failureReason} title={title} onRetry={onRetry} />;
}
