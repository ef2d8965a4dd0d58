import type { PhotoKind } from "@lending/core/api/kyc.ts";
import { useIsFocused } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Photo, ViewfinderHandle } from "../../device.ts";
import { useDevice } from "../../runtime/contexts.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { ProblemIllustration } from "../../ui/illustrations/states.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { FramingGuide, PhotoFrame } from "./photo-frame.tsx";
import { StepProgress } from "./step-progress.tsx";

interface PhotoCaptureProps {
  kind: PhotoKind;
  onCapture: (photo: Photo) => void;
}

export function PhotoCapture({ kind, onCapture }: PhotoCaptureProps): ReactNode {
  const { t } = useTranslation();
  const { camera, crashReporter } = useDevice();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "capturing" | "failed">("starting");

  function handleError(error: unknown): void {
    crashReporter.reportError(error);
    setStatus("failed");
  }

  function capturePhoto(): void {
    setStatus("capturing");
    viewfinderRef.current?.capturePhoto().then(onCapture, handleError);
  }

  if (status === "failed") {
    return (
      <ScreenBody footer={<Button label={t("common.retry")} onPress={() => setStatus("starting")} />}>
        <EmptyState
          illustration={ProblemIllustration}
          title={t("kyc.camera.failedTitle")}
          message={t("kyc.camera.failedMessage")}
        />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody
      footer={
        <Button
          icon={Camera}
          label={t("kyc.photo.take")}
          isBusy={status !== "ready"}
          onPress={capturePhoto}
        />
      }
    >
      <StepProgress step={kind} />
      <PhotoFrame caption={t(`kyc.photo.instruction.${kind}`)}>
        {isFocused && (
          <camera.Viewfinder
            ref={viewfinderRef}
            facing={kind === "id" ? "back" : "front"}
            onReady={() => setStatus("ready")}
            onError={handleError}
          />
        )}
        <FramingGuide kind={kind} />
      </PhotoFrame>
    </ScreenBody>
  );
}
