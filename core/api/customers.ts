import { z } from "zod";
import {
  EMPLOYMENT_TYPES,
  ID_TYPES,
  KYC_STATUSES,
  type KycStatus,
  LANGUAGES,
  MAX_STREET_LENGTH,
  NOTIFICATION_KINDS,
} from "../profile.ts";
import { psgcCodeSchema } from "./addresses.ts";
import type { RouteTable } from "./route-spec.ts";
import {
  amountSchema,
  centavosSchema,
  createTextSchema,
  daySchema,
  idSchema,
  instantSchema,
} from "./schemas.ts";

export type CustomerRefusal =
  | { code: "kyc_required"; kycStatus: KycStatus }
  | { code: "kyc_not_verified"; kycStatus: KycStatus }
  | { code: "location_blocked" };

export const languageSchema = z.enum(LANGUAGES);

const addressSchema = z.object({
  regionCode: psgcCodeSchema,
  region: z.string(),
  province: z.string().nullable(),
  cityCode: psgcCodeSchema,
  city: z.string(),
  barangayCode: psgcCodeSchema,
  barangay: z.string(),
  street: z.string(),
});
export type Address = z.output<typeof addressSchema>;

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  fullName: z.string().nullable(),
  birthDate: daySchema.nullable(),
  address: addressSchema.nullable(),
  employment: z.enum(EMPLOYMENT_TYPES).nullable(),
  monthlyIncome: centavosSchema.nullable(),
  idType: z.enum(ID_TYPES).nullable(),
  kycStatus: z.enum(KYC_STATUSES),
  reviewNote: z.string().nullable().describe("The reviewer's reason, while kycStatus is rejected"),
  isLocationBlocked: z.boolean(),
  language: languageSchema,
  notificationSettings: z
    .record(z.enum(NOTIFICATION_KINDS), z.boolean())
    .describe("Which kinds the phone announces. The feed lists every event regardless"),
  createdAt: instantSchema,
});
export type User = z.output<typeof userSchema>;

/** The fields of the KYC form that stay editable afterwards. */
export const editableProfileSchema = z.object({
  barangayCode: psgcCodeSchema,
  street: createTextSchema(MAX_STREET_LENGTH).min(1),
  employment: z.enum(EMPLOYMENT_TYPES),
  monthlyIncome: amountSchema,
});

// Strict, so that an attempt to change a verified field is refused and not silently ignored.
const userUpdateSchema = z
  .strictObject({
    ...editableProfileSchema.shape,
    language: languageSchema,
    notificationSettings: z.partialRecord(z.enum(NOTIFICATION_KINDS), z.boolean()),
  })
  .partial();
export type UserUpdate = z.output<typeof userUpdateSchema>;

export const customerRoutes = {
  "GET /me": { summary: "Read the customer's profile and settings", auth: "customer", response: userSchema },
  "PATCH /me": {
    summary: "Change the language, notification settings, address, employment or income",
    auth: "customer",
    body: userUpdateSchema,
    response: userSchema,
  },
} satisfies RouteTable;
