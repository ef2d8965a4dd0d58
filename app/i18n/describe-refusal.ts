import type { PosRefusal } from "@lending/core/api/pos.ts";
import type { Refusal } from "@lending/core/api/refusal.ts";
import type { AmountTextRefusal } from "@lending/core/money-text.ts";
import type { TFunction } from "i18next";
import { ApiError, NetworkError } from "../api/errors.ts";
import { refusals } from "./refusals.en.ts";

/** From the server, or from a core rule that a form runs on the phone. */
export type AnyRefusal = Refusal | AmountTextRefusal;

/** Only a store's till receives these. */
type TillCode = PosRefusal["code"] | "wrong_store" | "amount_mismatch";

type AppCode = Exclude<AnyRefusal["code"], TillCode>;

type PlaceholderNames<Text> = Text extends `${string}{{${infer Placeholder}}}${infer Rest}`
  ? (Placeholder extends `${infer Name},${string}` ? Name : Placeholder) | PlaceholderNames<Rest>
  : never;

type RefusalText = {
  [Code in AppCode]: PlaceholderNames<(typeof refusals)[Code]> extends keyof (AnyRefusal & { code: Code })
    ? string
    : never;
};

// Does not compile if a code has no text, or if a text names a figure that its refusal lacks.
refusals satisfies RefusalText;

/** What went wrong, and how to fix it. A code that only a newer server knows gets a general message. */
export function describeRefusal(t: TFunction, refusal: AnyRefusal): string {
  const key: string = `refusals.${refusal.code}`;
  return t(key, { replace: refusal, defaultValue: t("common.unexpectedError") });
}

export function describeError(t: TFunction, error: Error): string {
  if (error instanceof ApiError) return describeRefusal(t, error.refusal);
  return t(error instanceof NetworkError ? "common.networkError" : "common.unexpectedError");
}
