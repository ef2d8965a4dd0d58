import type { Centavos } from "../money.ts";
import { fromScaledRate, type Rate, RATE_SCALE, toRatio } from "../rate.ts";

/** The solver works to 24 decimal places, so that a rate's 12 are rounded correctly. */
const SOLVER_SCALE = RATE_SCALE * RATE_SCALE;
const MAX_ITERATION_COUNT = 100;
const MONTHS_PER_YEAR = 12n;

/** The monthly rate that discounts `payments`, made at the end of each month, to `principal`. */
export function solveMonthlyEir(principal: Centavos, payments: readonly Centavos[]): Rate {
  // Present value is convex and increasing in the discount factor, so Newton's method descends from 1 to the root.
  let discountFactor = SOLVER_SCALE;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const step = computeNewtonStep(principal, payments, discountFactor);
    if (step <= 0n) return roundToRate(SOLVER_SCALE - discountFactor, discountFactor);
    discountFactor -= step;
  }
  throw new RangeError(`The EIR did not converge for principal ${principal} and ${payments.length} payments`);
}

export function computeAnnualEir(monthlyEir: Rate): Rate {
  const denominator = RATE_SCALE ** MONTHS_PER_YEAR;
  const growth = (RATE_SCALE + toRatio(monthlyEir).numerator) ** MONTHS_PER_YEAR;
  return roundToRate(growth - denominator, denominator);
}

function computeNewtonStep(
  principal: Centavos,
  payments: readonly Centavos[],
  discountFactor: bigint,
): bigint {
  let presentValue = 0n;
  let derivative = 0n;
  let discount = SOLVER_SCALE;
  for (const [index, payment] of payments.entries()) {
    derivative += BigInt(index + 1) * BigInt(payment) * discount;
    discount = (discount * discountFactor) / SOLVER_SCALE;
    presentValue += BigInt(payment) * discount;
  }
  return ((presentValue - BigInt(principal) * SOLVER_SCALE) * SOLVER_SCALE) / derivative;
}

/** Rounds half up to 12 decimal places. */
function roundToRate(numerator: bigint, denominator: bigint): Rate {
  return fromScaledRate((2n * numerator * RATE_SCALE + denominator) / (2n * denominator));
}
