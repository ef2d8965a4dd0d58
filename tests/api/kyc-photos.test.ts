import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lending/core/day.ts";
import { MAX_PHOTO_BYTES } from "@lending/core/profile.ts";
import { exportKycPhotos } from "@lending/server/features/kyc/export-photos.ts";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import {
  createImage,
  createVerifiedCustomer,
  listPhotoFiles,
  PROFILE,
  signIn,
  submitKyc,
  uploadPhotos,
} from "../support/customers.ts";
import { createTestWorld } from "../support/test-world.ts";

async function sendIdPhoto(customer) {
  return (await customer.api.send("PUT", "/kyc/photos/id", await createImage().jpeg().toBuffer())).body;
}

function exportPhotos(world, customer) {
  return exportKycPhotos(world.server.context, customer.id, join(world.config.fileStoreDirectory, "review"));
}

test("a stored photo names its key and is not readable as an image", async () => {
  const world = await createTestWorld();
  await sendIdPhoto(await signIn(world));
  const [path] = await listPhotoFiles(world);
  const file = await readFile(path);
  expect(file.toString("latin1")).toMatch(/^dev:/);
  expect(file.includes("ffd8ffdb", 0, "hex")).toBe(false);
});

test("the reviewer gets the newest photo of each kind", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  await uploadPhotos(customer);
  await customer.api.put("/kyc/photos/id", await createImage(300, 200).png().toBuffer());
  await customer.api.post("/kyc", PROFILE);
  const [idPath, selfiePath] = await exportPhotos(world, customer);
  expect(await sharp(idPath).metadata()).toMatchObject({ format: "jpeg", width: 300 });
  expect(await sharp(selfiePath).metadata()).toMatchObject({ format: "jpeg", width: 64 });
});

test("an export is recorded in the audit log", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  await exportPhotos(world, customer);
  const entries = await world.runSql("select details from ops.audit_log where action = 'kyc_photos'");
  expect(entries).toEqual([{ details: { user_id: customer.id } }]);
});

test("an export needs a submission", async () => {
  const world = await createTestWorld();
  await expect(exportPhotos(world, await signIn(world))).rejects.toThrow("No KYC submission");
});

test("a photo under review cannot be replaced", async () => {
  const customer = await signIn(await createTestWorld());
  await submitKyc(customer);
  expect(await sendIdPhoto(customer)).toMatchObject({ status: 409, code: "kyc_already_submitted" });
});

test("a body that is not an image is refused, and nothing is stored", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  const { body } = await customer.api.send("PUT", "/kyc/photos/selfie", Buffer.from("not an image"));
  expect(body).toMatchObject({ status: 422, code: "photo_unreadable" });
  expect(await listPhotoFiles(world)).toEqual([]);
});

test("a body over the byte limit is refused", async () => {
  const world = await createTestWorld();
  const { accessToken } = await signIn(world);
  // Injected, because the server closes a real connection while the client is still writing to it.
  const response = await world.server.http.inject({
    method: "PUT",
    url: "/kyc/photos/id",
    headers: { authorization: `Bearer ${accessToken}`, "content-type": "image/jpeg" },
    body: Buffer.alloc(MAX_PHOTO_BYTES + 1),
  });
  expect(response.json()).toMatchObject({ status: 413, code: "request_too_large" });
});

test("a full file store refuses a retake and keeps the earlier photo", async () => {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  const customer = await signIn(world);
  await uploadPhotos(customer);
  vi.spyOn(world.server.context.fileStore, "put").mockRejectedValue(new Error("ENOSPC"));
  expect(await sendIdPhoto(customer)).toMatchObject({ status: 503, code: "photo_storage_unavailable" });
  await customer.api.post("/kyc", PROFILE);
  expect(await exportPhotos(world, customer)).toHaveLength(2);
});

test("a file store that hangs times out", async () => {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  const customer = await signIn(world);
  world.config.providerTimeoutMs = 50;
  vi.spyOn(world.server.context.fileStore, "put").mockReturnValue(new Promise(() => {}));
  expect(await sendIdPhoto(customer)).toMatchObject({ status: 503, code: "photo_storage_unavailable" });
});

test("the record of a failed upload is deleted", async () => {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  vi.spyOn(world.server.context.fileStore, "put").mockRejectedValue(new Error("ENOSPC"));
  await sendIdPhoto(await signIn(world));
  await world.advanceClock(HOUR_MS);
  expect(await world.runSql("select id from kyc_photos")).toEqual([]);
});

test("a replaced photo is deleted", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  await sendIdPhoto(customer);
  await sendIdPhoto(customer);
  await world.advanceClock(MINUTE_MS);
  expect(await listPhotoFiles(world)).toHaveLength(1);
});

test("after 7 days only submitted photos remain", async () => {
  const world = await createTestWorld();
  const { id } = await createVerifiedCustomer(world);
  await uploadPhotos(await signIn(world));
  await world.advanceClock(7 * DAY_MS);
  expect(await listPhotoFiles(world)).toEqual([expect.stringContaining(id), expect.stringContaining(id)]);
});

test("a deletion that the file store fails is retried", async () => {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  await sendIdPhoto(await signIn(world));
  vi.spyOn(world.server.context.fileStore, "delete").mockRejectedValueOnce(new Error("EIO"));
  await world.advanceClock(7 * DAY_MS);
  expect(await listPhotoFiles(world)).toHaveLength(1);
  await world.advanceClock(HOUR_MS);
  expect(await listPhotoFiles(world)).toEqual([]);
});
