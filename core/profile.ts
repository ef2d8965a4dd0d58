import { addMonths, type Day } from "./day.ts";

export const LANGUAGES = ["en", "fil"] as const;
export type Language = (typeof LANGUAGES)[number];

export const KYC_STATUSES = ["none", "pending", "verified", "rejected"] as const;
export type KycStatus = (typeof KYC_STATUSES)[number];

export const EMPLOYMENT_TYPES = [
  "employed",
  "self_employed",
  "business_owner",
  "student",
  "retired",
  "unemployed",
] as const;
export type EmploymentType = (typeof EMPLOYMENT_TYPES)[number];

export const ID_TYPES = [
  "national_id",
  "drivers_license",
  "passport",
  "umid",
  "sss_id",
  "prc_id",
  "postal_id",
  "voters_id",
] as const;
export type IdType = (typeof ID_TYPES)[number];

/** What a customer can turn off. `account_update` covers every event that the other four do not. */
export const NOTIFICATION_KINDS = [
  "installment_due",
  "payment_result",
  "application_decision",
  "raffle_entry",
  "account_update",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const MIN_AGE_YEARS: number = 18;
export const MAX_NAME_LENGTH: number = 150;
export const MAX_STREET_LENGTH: number = 200;
export const MAX_PHOTO_BYTES: number = 8 * 1024 * 1024;
/** How long anti-money-laundering law requires a deleted account's records to be kept. */
export const RETENTION_YEARS: number = 5;

const MAX_AGE_YEARS = 120;

export type NameRefusal = { code: "name_invalid" };
export type BirthDateRefusal = { code: "birth_date_invalid" } | { code: "under_age"; minAge: number };

/** A name is stored as typed, so the only rule is that it contains a letter. */
export function checkFullName(fullName: string): NameRefusal | undefined {
  return /\p{L}/u.test(fullName) ? undefined : { code: "name_invalid" };
}

export function checkBirthDate(birthDate: Day, today: Day): BirthDateRefusal | undefined {
  if (birthDate > today || birthDate < addMonths(today, -12 * MAX_AGE_YEARS)) {
    return { code: "birth_date_invalid" };
  }
  if (birthDate > addMonths(today, -12 * MIN_AGE_YEARS)) return { code: "under_age", minAge: MIN_AGE_YEARS };
  return undefined;
}
