import { type ReactNode, useRef } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { useRuntime } from "../runtime/contexts.ts";
import { Button } from "../ui/button.tsx";
import { EmptyState } from "../ui/empty-state.tsx";
import { ProblemIllustration } from "../ui/illustrations/states.tsx";
import { ScreenBody } from "../ui/screen-body.tsx";
import { ScreenFrame } from "../ui/screen.tsx";

/** Reports an error thrown while rendering, and offers to mount the app again from its first screen. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { device, sessions } = useRuntime();
  const crashCountRef = useRef(0);

  // A cached response that causes the crash would do so after every restart, so the second one drops the cache.
  function handleRestart(): void {
    crashCountRef.current += 1;
    if (crashCountRef.current > 1) sessions.store.getState().session?.queryClient.clear();
  }

  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => device.crashReporter.reportError(error)}
      onReset={handleRestart}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenBody footer={<Button label={t("common.crash.restart")} onPress={resetErrorBoundary} />}>
        <EmptyState
          illustration={ProblemIllustration}
          title={t("common.crash.title")}
          message={t("common.crash.message")}
        />
      </ScreenBody>
    </ScreenFrame>
  );
}
