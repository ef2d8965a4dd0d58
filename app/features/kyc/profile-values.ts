import type { Area, City } from "@lending/core/api/addresses.ts";
import type { User } from "@lending/core/api/customers.ts";
import type { KycRequest, PhotoKind } from "@lending/core/api/kyc.ts";
import { type Day, isDay } from "@lending/core/day.ts";
import { formatAmount, parseAmount } from "@lending/core/money-text.ts";
import { checkBirthDate, checkFullName, type EmploymentType, type IdType } from "@lending/core/profile.ts";
import type { DraftDefinition } from "../../runtime/draft.ts";

export interface BirthDateText {
  month: string;
  day: string;
  year: string;
}

/** A profile as its forms hold it. */
export interface ProfileValues {
  fullName: string;
  birthDate: BirthDateText;
  region: Area | null;
  city: City | null;
  barangay: Area | null;
  street: string;
  employment: EmploymentType | null;
  incomeText: string;
  idType: IdType | null;
}

export const PROFILE_DRAFT: DraftDefinition<ProfileValues> = {
  name: "profile",
  emptyValues: {
    fullName: "",
    birthDate: { month: "", day: "", year: "" },
    region: null,
    city: null,
    barangay: null,
    street: "",
    employment: null,
    incomeText: "",
    idType: null,
  },
};

/** Which photos the server holds. The photos themselves are never written to the phone's storage. */
export const UPLOADED_PHOTOS_DRAFT: DraftDefinition<Record<PhotoKind, boolean>> = {
  name: "uploadedPhotos",
  emptyValues: { id: false, selfie: false },
};

export function toProfileValues({
  fullName,
  birthDate,
  address,
  employment,
  monthlyIncome,
  idType,
}: User): ProfileValues {
  const [year = "", month = "", day = ""] = birthDate?.split("-") ?? [];
  return {
    fullName: fullName ?? "",
    birthDate: { month, day, year },
    region: address && { code: address.regionCode, name: address.region },
    city: address && { code: address.cityCode, name: address.city, province: address.province },
    barangay: address && { code: address.barangayCode, name: address.barangay },
    street: address?.street ?? "",
    employment,
    incomeText: monthlyIncome === null ? "" : formatAmount(monthlyIncome),
    idType,
  };
}

/** Undefined unless the three fields form a calendar day. */
export function parseBirthDate({ month, day, year }: BirthDateText): Day | undefined {
  const text = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isDay(text) ? text : undefined;
}

// Each function below returns its part of a request, or undefined while a value is missing or invalid.

export function parsePersonalDetails(
  values: ProfileValues,
  today: Day,
): Pick<KycRequest, "fullName" | "birthDate"> | undefined {
  const birthDate = parseBirthDate(values.birthDate);
  if (!birthDate || checkBirthDate(birthDate, today) || checkFullName(values.fullName)) return undefined;
  return { fullName: values.fullName.trim(), birthDate };
}

export function parseAddress({
  barangay,
  street,
}: ProfileValues): Pick<KycRequest, "barangayCode" | "street"> | undefined {
  return barangay && street.trim() ? { barangayCode: barangay.code, street: street.trim() } : undefined;
}

export function parseWork({
  employment,
  incomeText,
}: ProfileValues): Pick<KycRequest, "employment" | "monthlyIncome"> | undefined {
  const monthlyIncome = parseAmount(incomeText);
  return employment && typeof monthlyIncome === "number" ? { employment, monthlyIncome } : undefined;
}

export function parseKycRequest(values: ProfileValues, today: Day): KycRequest | undefined {
  const personalDetails = parsePersonalDetails(values, today);
  const address = parseAddress(values);
  const work = parseWork(values);
  if (!personalDetails || !address || !work || !values.idType) return undefined;
  return { ...personalDetails, ...address, ...work, idType: values.idType };
}
