import { randomInt } from "node:crypto";

/** Omits 0, 1, I, L and O, and one of each of 2/Z, 5/S, 8/B and U/V, which are misread for each other. */
const ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY";

/** A code that people read aloud or type: a purchase code or a payment reference. */
export function generateCode(length: number): string {
  return Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join("");
}
