import type { Ratio } from "./money.ts";

/** An exact decimal fraction with no trailing zeros, such as "0.015", so that `===` compares rates. */
export type Rate = string & { readonly brand: "Rate" };

const DECIMAL_PLACES = 12;

/** The denominator of every `toRatio` result. */
export const RATE_SCALE: bigint = 1_000_000_000_000n;

export const RATE_PATTERN: RegExp = /^(0|[1-9]\d{0,5})(\.\d{1,12})?$/;

export function trimTrailingZeros(decimal: string): string {
  return decimal.includes(".") ? decimal.replace(/\.?0*$/, "") : decimal;
}

export function isRate(text: string): text is Rate {
  return RATE_PATTERN.test(text) && text === trimTrailingZeros(text);
}

export function toRate(decimal: string): Rate {
  const rate = trimTrailingZeros(decimal);
  if (!isRate(rate)) throw new RangeError(`Expected a decimal of up to 12 places, received "${decimal}"`);
  return rate;
}

export function toRatio(rate: Rate): Ratio {
  const [whole = "", fraction = ""] = rate.split(".");
  return { numerator: BigInt(whole + fraction.padEnd(DECIMAL_PLACES, "0")), denominator: RATE_SCALE };
}

/** The rate `scaledRate` ÷ `RATE_SCALE`. */
export function fromScaledRate(scaledRate: bigint): Rate {
  const fraction = String(scaledRate % RATE_SCALE).padStart(DECIMAL_PLACES, "0");
  return toRate(`${scaledRate / RATE_SCALE}.${fraction}`);
}

/** "0.015" is "1.5%". Rounds half up to `maxDecimals` places of a percent. */
export function formatPercent(rate: Rate, maxDecimals: number = 2): string {
  const step = BigInt(10 ** (DECIMAL_PLACES - maxDecimals));
  const scaledPercent = toRatio(rate).numerator * 100n;
  return `${fromScaledRate(((scaledPercent + step / 2n) / step) * step)}%`;
}
