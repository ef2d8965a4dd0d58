import { glob } from "node:fs/promises";
import { signAccessToken, verifyRefreshToken } from "@lending/server/features/auth/tokens.ts";
import sharp from "sharp";
import { type ApiClient, createApiClient } from "./api-client.ts";
import type { World } from "./world.ts";

export type Customer = Awaited<ReturnType<typeof signIn>>;
type Profile = typeof PROFILE;

export const MANILA = { latitude: 14.6, longitude: 120.98 };
export const DUBAI = { latitude: 25.2, longitude: 55.27 };

export const PROFILE = {
  fullName: "Luz Halimbawa",
  birthDate: "1990-05-20",
  barangayCode: "1381000001",
  street: "12 Sampaguita Street",
  employment: "employed",
  monthlyIncome: 3_500_000,
  idType: "national_id",
};

let phoneCount = 0;

/** An E.164 number that this process has not used. */
export function generatePhone() {
  phoneCount += 1;
  return `+63998${String(phoneCount).padStart(7, "0")}`;
}

/** The code in the newest SMS to `phone`. */
export async function readOtp({ api }: { api: ApiClient }, phone: string) {
  const { items } = await api.get(`/dev/sms?phone=${encodeURIComponent(phone)}`);
  return /\d{6}/.exec(items[0].text)![0];
}

/** Requests a sign-in code and returns it. */
export async function requestOtp(world: { api: ApiClient }, phone: string) {
  await world.api.post("/auth/request-otp", { phone });
  return readOtp(world, phone);
}

/**
 * Starts a new session. `accessToken` and `refreshToken` are the server's. `api` signs a fresh access token for
 * each request, so it works however far the clock moves, until the session ends.
 */
export async function signIn(
  world: World,
  phone = generatePhone(),
  options: { location?: typeof MANILA; language?: string } = {},
) {
  const code = await requestOtp(world, phone);
  const { accessToken, refreshToken, user } = await world.api.post("/auth/verify-otp", {
    phone,
    code,
    ...options,
  });
  const claims = verifyRefreshToken(world.server.context, refreshToken);
  const getAccessToken = () => signAccessToken(world.server.context, claims!);
  const api = createApiClient(world.url, getAccessToken);
  return { id: claims!.userId, phone, user, accessToken, refreshToken, getAccessToken, api };
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: "steelblue" } });
}

export async function uploadPhotos({ api }: { api: ApiClient }) {
  const photo = await createImage().jpeg().toBuffer();
  await api.put("/kyc/photos/id", photo);
  await api.put("/kyc/photos/selfie", photo);
}

/** Uploads both photos and submits the profile, which leaves KYC pending. Returns the user. */
export async function submitKyc(customer: { api: ApiClient }, overrides: Partial<Profile> = {}) {
  await uploadPhotos(customer);
  return customer.api.post("/kyc", { ...PROFILE, ...overrides });
}

export async function createVerifiedCustomer(
  world: World,
  { phone, ...overrides }: Partial<Profile> & { phone?: string } = {},
) {
  const customer = await signIn(world, phone);
  await submitKyc(customer, overrides);
  await world.runSql("select ops.verify_kyc($1)", [customer.id]);
  return customer;
}

/** Signs in from abroad twice in a row. */
export async function blockByLocation(world: World, { phone }: { phone: string }) {
  await signIn(world, phone, { location: DUBAI });
  await signIn(world, phone, { location: DUBAI });
}

/** The paths of the encrypted photos in the file store. */
export function listPhotoFiles(world: World) {
  return Array.fromAsync(glob(`${world.config.fileStoreDirectory}/kyc/*/*`));
}
