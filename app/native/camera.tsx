import { fromByteArray } from "base64-js";
import { type ReactNode, useCallback, useImperativeHandle, useState } from "react";
import { StyleSheet } from "react-native";
import {
  Camera as CameraView,
  type CameraPhotoOutput,
  useCameraPermission,
  usePhotoOutput,
} from "react-native-vision-camera";
import type { Camera, Photo, ViewfinderProps } from "../device.ts";

// The defaults are 12 megapixels and, on iOS, HEIC, which the server cannot read.
const PHOTO_OPTIONS = {
  containerFormat: "jpeg",
  targetResolution: { width: 1200, height: 1600 },
  quality: 0.7,
} as const;

async function capturePhoto(output: CameraPhotoOutput): Promise<Photo> {
  const photo = await output.capturePhoto({ flashMode: "off" }, {});
  try {
    // Copy the bytes: on Android the buffer is the camera's own memory, which `dispose` releases.
    const jpeg = new Uint8Array(await photo.getFileDataAsync()).slice();
    return { jpeg, previewUri: `data:image/jpeg;base64,${fromByteArray(jpeg)}` };
  } finally {
    photo.dispose();
  }
}

function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactNode {
  const output = usePhotoOutput(PHOTO_OPTIONS);
  useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(output) }), [output]);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      isActive
      device={facing}
      outputs={[output]}
      // The accelerometer's orientation is arbitrary while the phone is held flat above an ID.
      orientationSource="interface"
      // Android's default mode does not support layering, which a frame drawn over the preview needs.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}

function usePermission(): ReturnType<Camera["usePermission"]> {
  const { hasPermission, canRequestPermission, requestPermission: showPrompt } = useCameraPermission();
  // After a first refusal, Android still reports that the permission can be requested.
  const [wasRefused, setWasRefused] = useState(false);
  const requestPermission = useCallback(async () => setWasRefused(!(await showPrompt())), [showPrompt]);
  if (hasPermission) return { status: "granted", requestPermission };
  return { status: canRequestPermission && !wasRefused ? "undetermined" : "denied", requestPermission };
}

export const camera: Camera = { usePermission, Viewfinder };
