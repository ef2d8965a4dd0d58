import { crc32 } from "node:zlib";
import { createImage } from "./customers.ts";

const PNG_HEADER = { typeOffset: 12, widthOffset: 16, heightOffset: 20, checksumOffset: 29 };
const JPEG_FRAME = { marker: Buffer.from("ffc0", "hex"), heightOffset: 5, widthOffset: 7 };

/** A small PNG whose header claims a square of `sidePixels`. */
export async function createOversizedPng(sidePixels: number) {
  const { typeOffset, widthOffset, heightOffset, checksumOffset } = PNG_HEADER;
  const png = await createImage().png().toBuffer();
  png.writeUInt32BE(sidePixels, widthOffset);
  png.writeUInt32BE(sidePixels, heightOffset);
  png.writeUInt32BE(crc32(png.subarray(typeOffset, checksumOffset)), checksumOffset);
  return png;
}

/** A small JPEG whose header claims a square of `sidePixels`. */
export async function createOversizedJpeg(sidePixels: number) {
  const jpeg = await createImage().jpeg().toBuffer();
  const frameIndex = jpeg.indexOf(JPEG_FRAME.marker);
  jpeg.writeUInt16BE(sidePixels, frameIndex + JPEG_FRAME.heightOffset);
  jpeg.writeUInt16BE(sidePixels, frameIndex + JPEG_FRAME.widthOffset);
  return jpeg;
}
