import type { Camera, Photo, ViewfinderProps } from "@lending/app/device.ts";
import { type ReactNode, useImperativeHandle } from "react";
import { usePhoneState } from "./phone-state.ts";
import { SAMPLE_PHOTO_URIS } from "./sample-photos.ts";

async function renderPhoto(svgUri: string): Promise<Photo> {
  const image = new Image();
  image.src = svgUri;
  await image.decode();
  const canvas = document.createElement("canvas");
  canvas.width = image.width;
  canvas.height = image.height;
  canvas.getContext("2d")?.drawImage(image, 0, 0);
  const previewUri = canvas.toDataURL("image/jpeg");
  const response = await fetch(previewUri);
  return { jpeg: await response.bytes(), previewUri };
}

function Viewfinder({ ref, facing, onReady }: ViewfinderProps): ReactNode {
  const svgUri = SAMPLE_PHOTO_URIS[facing];
  useImperativeHandle(ref, () => ({ capturePhoto: () => renderPhoto(svgUri) }), [svgUri]);
  return <img className="viewfinder" alt="" src={svgUri} onLoad={onReady} />;
}

function usePermission(): ReturnType<Camera["usePermission"]> {
  const isDenied = usePhoneState((state) => state.settings.cameraDenied);
  return { status: isDenied ? "denied" : "granted", requestPermission: () => Promise.resolve() };
}

export const camera: Camera = { usePermission, Viewfinder };
