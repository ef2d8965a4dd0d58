export type PhoneRefusal = { code: "phone_empty" | "phone_not_philippine" | "phone_invalid" };

/** Spaces, dashes, dots, brackets, and the invisible direction marks that a contacts app copies with a number. */
const SEPARATOR_PATTERN = /[\s().\-\u200b-\u2015\u202a-\u202e]/g;

/** Parses a Philippine mobile number, in any usual notation, to E.164. */
export function parsePhone(text: string): string | PhoneRefusal {
  const compactText = text.replace(SEPARATOR_PATTERN, "");
  if (compactText === "") return { code: "phone_empty" };
  if (/^(\+|00)(?!63)\d/.test(compactText)) return { code: "phone_not_philippine" };
  const nationalNumber = /^(?:\+63|0063|63)?0?(9\d{9})$/.exec(compactText)?.[1];
  return nationalNumber ? `+63${nationalNumber}` : { code: "phone_invalid" };
}

/** Formats an E.164 number as "+63 917 123 4567". */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+63)(\d{3})(\d{3})(\d{4})$/, "$1 $2 $3 $4");
}
