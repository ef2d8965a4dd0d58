import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSecondsUntil } from "../../api/use-server-time.ts";
import type { Coordinates } from "../../device.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { getInstantAfter } from "../../runtime/clock.ts";
import { useDevice, useRuntime } from "../../runtime/contexts.ts";
import { EmptyState } from "../../ui/empty-state.tsx";
import { PendingIllustration } from "../../ui/illustrations/states.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { OtpForm } from "./otp-form.tsx";

const EPOCH = new Date(0).toISOString();

export function OtpScreen({ route }: ScreenProps<"Otp">): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const location = useCoarseLocation();
  const [lockedUntil, setLockedUntil] = useState(EPOCH);
  const retryAfterSeconds = useSecondsUntil(lockedUntil);

  if (retryAfterSeconds > 0) {
    return (
      <Screen>
        <ScreenBody>
          <EmptyState
            illustration={PendingIllustration}
            title={t("auth.otp.lockedTitle")}
            message={t("refusals.sign_in_locked", { retryAfterSeconds })}
          />
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <OtpForm
        sentOtp={route.params}
        location={location}
        onLocked={(seconds) => setLockedUntil(getInstantAfter(clock, seconds))}
      />
    </Screen>
  );
}

/** Starts while the SMS is on its way. Sign-in sends the position if it has arrived, and never waits for it. */
function useCoarseLocation(): Coordinates | undefined {
  const device = useDevice();
  const [location, setLocation] = useState<Coordinates>();
  useEffect(() => {
    void device.getCoarseLocation().then(setLocation);
  }, [device]);
  return location;
}
