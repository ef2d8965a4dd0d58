import { DAY_MS } from "@lending/core/day.ts";
import { PERMIT_NUMBER, PRIZES } from "../../support/raffle.ts";
import type { Simulation } from "../simulation.ts";
import { drawRate, runOperatorSql, waitForOperator } from "./operator.ts";

/** Redraws every rate over its whole allowed range. No account that is already open may change. */
export async function runOfferChanges(simulation: Simulation) {
  for (;;) {
    await waitForOperator(simulation, 10 * DAY_MS, 90 * DAY_MS);
    await changeSettings(simulation);
    await changeProductPlan(simulation);
    await changeDepositRate(simulation);
    simulation.countEvent("offer changes");
  }
}

export function startRaffle(simulation: Simulation) {
  const period = [new Date(simulation.timeline.getTime()), new Date(simulation.activityEndMs)];
  return runOperatorSql(simulation, "select ops.start_raffle($1, $2, $3, $4)", [
    ...period,
    PRIZES,
    PERMIT_NUMBER,
  ]);
}

function changeSettings(simulation: Simulation) {
  simulation.cashbackRate = drawRate(simulation, 0.2);
  return simulation.operatorDb
    .updateTable("ops.settings")
    .set({
      motoMonthlyRate: drawRate(simulation, 0.06),
      creditMonthlyRate: drawRate(simulation, 0.03),
      cashbackRate: simulation.cashbackRate,
      penaltyRate: drawRate(simulation, 0.05),
      penaltyGraceDays: simulation.random.drawItem([0, 0, 0, 3, 10, 27]),
      earlyWithdrawalRate: drawRate(simulation, 0.2),
    })
    .execute();
}

function changeProductPlan(simulation: Simulation) {
  return runOperatorSql(simulation, "update ops.product_plans set monthly_rate = $1 where term_months = $2", [
    drawRate(simulation, 0.06),
    simulation.random.drawItem([3, 12, 18, 24]),
  ]);
}

function changeDepositRate(simulation: Simulation) {
  return runOperatorSql(simulation, "update ops.deposit_rates set annual_rate = $1 where term_months = $2", [
    drawRate(simulation, 0.2),
    simulation.random.drawItem([6, 12, 24]),
  ]);
}
