import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../runtime/contexts.ts";
import { Button } from "../ui/button.tsx";
import { EmptyState } from "../ui/empty-state.tsx";
import { UpdateIllustration } from "../ui/illustrations/onboarding.tsx";
import { ScreenBody } from "../ui/screen-body.tsx";
import { ScreenFrame } from "../ui/screen.tsx";

export function UpdateRequiredScreen({ minVersion }: { minVersion: string }): ReactNode {
  const { t } = useTranslation();
  const { openStoreListing } = useDevice();
  return (
    <ScreenFrame>
      <ScreenBody
        footer={openStoreListing && <Button label={t("common.update.action")} onPress={openStoreListing} />}
      >
        <EmptyState
          illustration={UpdateIllustration}
          title={t("common.update.title")}
          message={t("refusals.app_update_required", { minVersion })}
        />
      </ScreenBody>
    </ScreenFrame>
  );
}
