import type { PhotoKind } from "@lending/core/api/kyc.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import type { Photo } from "../../device.ts";
import { Button } from "../../ui/button.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { CameraPermissionGate } from "./camera-permission-gate.tsx";
import { PhotoCapture } from "./photo-capture.tsx";
import { PhotoFrame } from "./photo-frame.tsx";
import { useLatestUpload, useUploadPhoto } from "./photo-uploads.ts";
import { StepProgress } from "./step-progress.tsx";

export function PhotoStep({ kind, onDone }: { kind: PhotoKind; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const uploadPhoto = useUploadPhoto(kind);
  const latestUpload = useLatestUpload(kind);
  const [photo, setPhoto] = useState<Photo>();

  function acceptPhoto(acceptedPhoto: Photo): void {
    // A customer who comes back to this step should not pay for the same upload twice.
    if (acceptedPhoto.jpeg !== latestUpload?.photo.jpeg) uploadPhoto(acceptedPhoto);
    onDone();
  }

  if (!photo) {
    return (
      <CameraPermissionGate>
        <PhotoCapture kind={kind} onCapture={setPhoto} />
      </CameraPermissionGate>
    );
  }
  return (
    <ScreenBody
      footer={
        <>
          <Button label={t("kyc.photo.accept")} onPress={() => acceptPhoto(photo)} />
          <Button variant="text" label={t("kyc.photo.retake")} onPress={() => setPhoto(undefined)} />
        </>
      }
    >
      <StepProgress step={kind} />
      <PhotoFrame caption={t(`kyc.photo.check.${kind}`)}>
        <Image
          accessible
          aria-label={t(`kyc.step.${kind}`)}
          source={{ uri: photo.previewUri }}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
    </ScreenBody>
  );
}
