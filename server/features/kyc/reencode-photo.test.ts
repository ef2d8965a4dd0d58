import sharp from "sharp";
import { expect, test } from "vitest";
import { reencodePhoto } from "./reencode-photo.ts";

function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: "steelblue" } });
}

async function readOutputMetadata(input: Buffer) {
  return sharp(await reencodePhoto(input)).metadata();
}

test("EXIF data is removed", async () => {
  const input = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "14/1 36/1 0/1" } })
    .jpeg()
    .toBuffer();
  expect(await sharp(input).metadata()).toHaveProperty("exif");
  expect(await readOutputMetadata(input)).not.toHaveProperty("exif");
});

test("EXIF orientation is applied", async () => {
  const input = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await readOutputMetadata(input)).toMatchObject({ width: 48, height: 64 });
});

test("a 12-megapixel PNG becomes a JPEG 2,000 pixels wide", async () => {
  const input = await createImage(4000, 3000).png().toBuffer();
  expect(await readOutputMetadata(input)).toMatchObject({ format: "jpeg", width: 2000, height: 1500 });
});

test("an image with too many pixels is refused", async () => {
  const input = await createImage(6000, 3000).jpeg().toBuffer();
  await expect(reencodePhoto(input)).rejects.toThrow("photo_too_large");
});

test.each([
  ["an empty body", Buffer.alloc(0)],
  ["an SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ["a WebP", await createImage().webp().toBuffer()],
  ["a JPEG signature alone", Buffer.from("ffd8ffe0", "hex")],
  ["a truncated JPEG", (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000)],
])("%s is refused", async (_name, input) => {
  await expect(reencodePhoto(input)).rejects.toThrow("photo_unreadable");
});

test("photos beyond the queue's limit are refused", async () => {
  const input = await createImage().jpeg().toBuffer();
  const results = await Promise.allSettled(Array.from({ length: 20 }, () => reencodePhoto(input)));
  const refusalCodes = results
    .filter((result) => result.status === "rejected")
    .map(({ reason }) => reason.message);
  expect(refusalCodes).toEqual(["rate_limited", "rate_limited", "rate_limited"]);
});
