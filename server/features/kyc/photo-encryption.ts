// A stored photo is the key's id, a colon, the IV, the authentication tag and the ciphertext.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from "node:crypto";
import type { PhotoKey } from "../../config.ts";

const CIPHER = "aes-256-gcm";
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts with the first of `photoKeys`. `fileKey` is authenticated, so one file cannot be substituted for another. */
export function encryptPhoto(photoKeys: PhotoKey[], fileKey: string, photo: Buffer): Buffer {
  const [key] = photoKeys;
  if (!key) throw new Error("Expected at least one key in PHOTO_KEYS");
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(key), iv).setAAD(Buffer.from(fileKey));
  const ciphertext = Buffer.concat([cipher.update(photo), cipher.final()]);
  return Buffer.concat([Buffer.from(`${key.id}:`), iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptPhoto(photoKeys: PhotoKey[], fileKey: string, file: Buffer): Buffer {
  const separatorIndex = file.indexOf(":");
  const keyId = file.toString("utf8", 0, separatorIndex);
  const key = photoKeys.find(({ id }) => id === keyId);
  if (!key) throw new Error(`${fileKey} is encrypted with the key "${keyId}". Add that key to PHOTO_KEYS.`);
  const payload = file.subarray(separatorIndex + 1);
  const iv = payload.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(CIPHER, deriveKey(key), iv, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(fileKey))
    .setAuthTag(payload.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  return Buffer.concat([decipher.update(payload.subarray(IV_BYTES + TAG_BYTES)), decipher.final()]);
}

function deriveKey({ secret }: PhotoKey): Buffer {
  return Buffer.from(hkdfSync("sha256", secret, "", "kyc-photo", KEY_BYTES));
}
