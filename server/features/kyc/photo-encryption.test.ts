import { expect, test } from "vitest";
import { decryptPhoto, encryptPhoto } from "./photo-encryption.ts";

const OLD_KEY = { id: "old", secret: "a".repeat(32) };
const NEW_KEY = { id: "new", secret: "b".repeat(32) };
const PHOTO = Buffer.from("photo bytes");

test("a photo still decrypts after a new key is put first", () => {
  const file = encryptPhoto([OLD_KEY], "kyc/1", PHOTO);
  expect(decryptPhoto([NEW_KEY, OLD_KEY], "kyc/1", file)).toEqual(PHOTO);
});

test("a missing key is named", () => {
  const file = encryptPhoto([NEW_KEY, OLD_KEY], "kyc/1", PHOTO);
  expect(() => decryptPhoto([OLD_KEY], "kyc/1", file)).toThrow('encrypted with the key "new"');
});

test("a file does not decrypt under another file key", () => {
  const file = encryptPhoto([OLD_KEY], "kyc/1", PHOTO);
  expect(() => decryptPhoto([OLD_KEY], "kyc/2", file)).toThrow("unable to authenticate");
});

test("a truncated file does not decrypt", () => {
  const file = encryptPhoto([OLD_KEY], "kyc/1", PHOTO).subarray(0, -1);
  expect(() => decryptPhoto([OLD_KEY], "kyc/1", file)).toThrow("unable to authenticate");
});
