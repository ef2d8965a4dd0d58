import { z } from "zod";
import {
  type BirthDateRefusal,
  ID_TYPES,
  MAX_NAME_LENGTH,
  MAX_PHOTO_BYTES,
  type NameRefusal,
} from "../profile.ts";
import { editableProfileSchema, userSchema } from "./customers.ts";
import type { RouteTable } from "./route-spec.ts";
import { createTextSchema, daySchema } from "./schemas.ts";

export type PhotoKind = "id" | "selfie";

export type KycRefusal =
  | NameRefusal
  | BirthDateRefusal
  | { code: "kyc_already_submitted" }
  | { code: "photo_missing"; kind: PhotoKind }
  | { code: "photo_unreadable" }
  | { code: "photo_too_large"; maxMegapixels: number }
  | { code: "photo_storage_unavailable" };

const kycRequestSchema = editableProfileSchema.extend({
  fullName: createTextSchema(MAX_NAME_LENGTH).min(1),
  birthDate: daySchema,
  idType: z.enum(ID_TYPES),
});
export type KycRequest = z.output<typeof kycRequestSchema>;

export const kycRoutes = {
  "PUT /kyc/photos/id": {
    summary: "Upload the photo of the ID, as JPEG or PNG bytes",
    auth: "customer",
    isCostly: true,
    rawBody: { maxBytes: MAX_PHOTO_BYTES },
  },
  "PUT /kyc/photos/selfie": {
    summary: "Upload the selfie, as JPEG or PNG bytes",
    auth: "customer",
    isCostly: true,
    rawBody: { maxBytes: MAX_PHOTO_BYTES },
  },
  "POST /kyc": {
    summary: "Submit the profile for review, with the newest photo of each kind",
    auth: "customer",
    body: kycRequestSchema,
    response: userSchema,
  },
} satisfies RouteTable;
