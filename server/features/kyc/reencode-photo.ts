import sharp from "sharp";
import { RefusalError } from "../../refusal-error.ts";
import { createWorkQueue } from "../../work-queue.ts";

const JPEG_SIGNATURE = Buffer.from("ffd8ff", "hex");
const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
const MAX_INPUT_MEGAPIXELS = 17;
/** The resizer buffers whole rows, so a very wide image exhausts memory even if it has few pixels. */
const MAX_INPUT_SIDE_PIXELS = 10_000;
const MAX_OUTPUT_SIDE_PIXELS = 2000;
const MAX_QUEUED_PHOTOS = 16;

/** One at a time, because a decode can hold the whole bitmap. */
const runQueued = createWorkQueue(MAX_QUEUED_PHOTOS);

// No image is processed twice, so the cache would only retain memory.
sharp.cache(false);

/** Returns an upright JPEG of bounded size, with none of the input's metadata. */
export function reencodePhoto(input: Buffer): Promise<Buffer> {
  return runQueued(() => convertToJpeg(input));
}

async function convertToJpeg(input: Buffer): Promise<Buffer> {
  await assertSupportedImage(input);
  // Some phones write JPEGs that decode with warnings, which the default failOn would refuse.
  return sharp(input, { autoOrient: true, failOn: "error" })
    .resize(MAX_OUTPUT_SIDE_PIXELS, MAX_OUTPUT_SIDE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseUnreadablePhoto);
}

/** Reads only the header. The signature check keeps the input away from sharp's other decoders, such as SVG's. */
async function assertSupportedImage(input: Buffer): Promise<void> {
  if (!hasPrefix(input, JPEG_SIGNATURE) && !hasPrefix(input, PNG_SIGNATURE)) refuseUnreadablePhoto();
  const { width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadablePhoto);
  if (width * height > MAX_INPUT_MEGAPIXELS * 1_000_000 || Math.max(width, height) > MAX_INPUT_SIDE_PIXELS) {
    throw new RefusalError({ code: "photo_too_large", maxMegapixels: MAX_INPUT_MEGAPIXELS });
  }
}

function hasPrefix(bytes: Buffer, prefix: Buffer): boolean {
  return bytes.subarray(0, prefix.length).equals(prefix);
}

function refuseUnreadablePhoto(): never {
  throw new RefusalError({ code: "photo_unreadable" });
}
