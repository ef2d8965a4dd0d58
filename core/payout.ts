export const MAX_INSTITUTION_LENGTH: number = 80;

/**
 * The digits of a bank account or e-wallet number, or undefined if `text` is neither.
 * An e-wallet's +63 prefix becomes the 0 that Philippine transfers use.
 */
export function parseAccountNumber(text: string): string | undefined {
  const digits = text.replace(/[\s()-]/g, "").replace(/^\+630?/, "0");
  return /^\d{6,20}$/.test(digits) ? digits : undefined;
}
