// The model imports no rule, rounding or calendar from the product, so that the two cannot share a fault.
const DAY_MS = 86_400_000;
const MANILA_OFFSET_MS = 8 * 3_600_000;
const RATE_DECIMALS = 12;

export const RATE_SCALE = 10n ** BigInt(RATE_DECIMALS);

/** The model counts Manila days from 1970-01-01. */
export function toDayNumber(timeMs: number) {
  return Math.floor((timeMs + MANILA_OFFSET_MS) / DAY_MS);
}

export function getDayStartMs(day: number) {
  return day * DAY_MS - MANILA_OFFSET_MS;
}

export function parseDayNumber(isoDate: string) {
  return Date.parse(isoDate) / DAY_MS;
}

export function getDayOfMonth(day: number) {
  return new Date(day * DAY_MS).getUTCDate();
}

/** Clamps to the end of a shorter month. */
export function addCalendarMonths(day: number, monthCount: number) {
  const date = new Date(day * DAY_MS);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + monthCount];
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS;
}

/** A decimal string in units of 1 / RATE_SCALE. */
export function scaleRate(rate: string) {
  const [whole, fraction = ""] = rate.split(".");
  return BigInt(whole + fraction.padEnd(RATE_DECIMALS, "0"));
}

/** Halves round up. */
export function divideRounded(numerator: bigint, denominator: bigint) {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

export function applyFraction(amount: number, numerator: number, denominator: number) {
  return divideRounded(BigInt(amount) * BigInt(numerator), BigInt(denominator));
}

export function applyRate(amount: number, rate: string) {
  return divideRounded(BigInt(amount) * scaleRate(rate), RATE_SCALE);
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number) {
  return items.reduce((total, item) => total + getValue(item), 0);
}
