import { once } from "node:events";
import { request } from "node:http";
import { MAX_PHOTO_BYTES } from "@lending/core/profile.ts";
import { expect, onTestFinished, test } from "vitest";
import { createImage, signIn } from "../support/customers.ts";
import { createTestWorld } from "../support/test-world.ts";

/** Starts uploads that send their headers and never their bodies. */
function startStalledUploads(world, { accessToken }, { uploadCount, byteCount }) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const headers = {
    authorization: `Bearer ${accessToken}`,
    "content-type": "image/jpeg",
    "content-length": byteCount,
  };
  const statusCodes = Array.from({ length: uploadCount }, async () => {
    const upload = request(`${world.url}/kyc/photos/id`, {
      method: "PUT",
      headers,
      signal: controller.signal,
    });
    upload.on("error", () => {}).flushHeaders();
    const [response] = await once(upload, "response");
    return response.statusCode;
  });
  return { firstStatusCode: Promise.race(statusCodes), controller };
}

test("a customer's fifth concurrent upload is refused before its body is read", async () => {
  const world = await createTestWorld();
  const uploads = startStalledUploads(world, await signIn(world), { uploadCount: 5, byteCount: 1000 });
  expect(await uploads.firstStatusCode).toBe(429);
});

test("concurrent uploads of more than 64 MB in total are refused", async () => {
  const world = await createTestWorld();
  const customers = [await signIn(world), await signIn(world), await signIn(world)];
  const uploads = customers.map((customer) =>
    startStalledUploads(world, customer, { uploadCount: 3, byteCount: MAX_PHOTO_BYTES }),
  );
  expect(await Promise.race(uploads.map(({ firstStatusCode }) => firstStatusCode))).toBe(429);
});

test("a dropped upload releases its capacity", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  const uploads = startStalledUploads(world, customer, { uploadCount: 5, byteCount: 1000 });
  await uploads.firstStatusCode;
  uploads.controller.abort();
  const photo = await createImage().jpeg().toBuffer();
  await expect
    .poll(() => customer.api.send("PUT", "/kyc/photos/id", photo), { timeout: 10_000 })
    .toMatchObject({ status: 204 });
});
