import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../runtime/contexts.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { IdentityIllustration } from "../../ui/illustrations/onboarding.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";

/** Until the camera is allowed, replaces a screen's body with why it is needed and how to allow it. */
export function CameraPermissionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { camera, openSettings } = useDevice();
  const { usePermission } = camera;
  const { status, requestPermission } = usePermission();
  if (status === "granted") return children;

  const isDenied = status === "denied";
  return (
    <ScreenBody
      footer={
        <Button
          label={t(isDenied ? "common.openSettings" : "kyc.camera.allow")}
          onPress={isDenied ? openSettings : requestPermission}
        />
      }
    >
      <EmptyState
        illustration={IdentityIllustration}
        title={t("kyc.camera.title")}
        message={t("kyc.camera.reason")}
      >
        {isDenied && <Notice message={t("kyc.camera.denied")} />}
      </EmptyState>
    </ScreenBody>
  );
}
