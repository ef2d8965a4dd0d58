import type { ApplicationRequest } from "@lending/core/api/applications.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { findRefusal } from "../../api/errors.ts";
import { Button } from "../../ui/button.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";

export interface Submission {
  submitApplication: (request: ApplicationRequest) => void;
  isPending: boolean;
  error: Error | null;
}

interface ReviewBodyProps {
  request: ApplicationRequest;
  submission: Submission;
  /** Compares the old and new figures. It takes the place of a `rate_changed` error. */
  rateChange?: ReactNode;
  children: ReactNode;
}

export function ReviewBody({ request, submission, rateChange, children }: ReviewBodyProps): ReactNode {
  const { t } = useTranslation();
  const { isPending, error } = submission;
  const submitRequest = (): void => submission.submitApplication(request);
  const isErrorExplained = Boolean(rateChange && findRefusal(error, "rate_changed"));
  return (
    <ScreenBody
      footer={
        <Button
          requiresConnection
          label={t("applications.review.submit")}
          isBusy={isPending}
          onPress={submitRequest}
        />
      }
    >
      {!isErrorExplained && <ErrorNotice error={error} onRetry={submitRequest} />}
      {rateChange}
      {children}
    </ScreenBody>
  );
}
