/** A whole number of centavos. The brand keeps pesos and fractions out. */
export type Centavos = number & { readonly brand: "Centavos" };

/** An exact fraction, so that no amount passes through a float. `denominator` is positive. */
export interface Ratio {
  numerator: bigint;
  denominator: bigint;
}

export function isCentavos(value: number): value is Centavos {
  return Number.isSafeInteger(value);
}

export function toCentavos(value: number | bigint): Centavos {
  const amount = Number(value);
  if (!isCentavos(amount)) throw new RangeError(`Expected a safe integer of centavos, received ${value}`);
  return amount;
}

export function fromPesos(wholePesos: number): Centavos {
  return toCentavos(BigInt(wholePesos) * 100n);
}

export const ZERO: Centavos = toCentavos(0);

export function sumAmounts(amounts: readonly Centavos[]): Centavos {
  let total = 0;
  for (const amount of amounts) total += amount;
  return toCentavos(total);
}

export function addAmounts(left: Centavos, right: Centavos): Centavos {
  return toCentavos(left + right);
}

export function subtractAmounts(left: Centavos, right: Centavos): Centavos {
  return toCentavos(left - right);
}

export function negateAmount(amount: Centavos): Centavos {
  return subtractAmounts(ZERO, amount);
}

export function getMinAmount(left: Centavos, right: Centavos): Centavos {
  return left < right ? left : right;
}

export function getMaxAmount(left: Centavos, right: Centavos): Centavos {
  return left > right ? left : right;
}

/** Rounds a non-negative fraction of centavos to the nearest centavo, halves up. */
export function roundHalfUp(numerator: bigint, denominator: bigint): Centavos {
  assertNonNegative(numerator);
  return toCentavos((2n * numerator + denominator) / (2n * denominator));
}

/** Rounds a non-negative fraction of centavos up to the next centavo. */
export function roundUp(numerator: bigint, denominator: bigint): Centavos {
  assertNonNegative(numerator);
  return toCentavos((numerator + denominator - 1n) / denominator);
}

/** `amount` × `ratio`, rounded half up. */
export function multiplyAmount(amount: Centavos, ratio: Ratio): Centavos {
  return roundHalfUp(BigInt(amount) * ratio.numerator, ratio.denominator);
}

// BigInt division truncates toward zero, which would round a negative value the wrong way.
function assertNonNegative(numerator: bigint): void {
  if (numerator < 0n) throw new RangeError(`Expected a non-negative numerator, received ${numerator}`);
}
