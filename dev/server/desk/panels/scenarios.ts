import type { Panel, Row } from "../panel.ts";
import { type Scenario, SCENARIOS } from "../scenarios.ts";

export const SCENARIOS_PANEL: Panel = {
  id: "checks",
  title: "Acceptance checks",
  description:
    "Each button makes a new customer in the check's starting state. None of them moves the clock.",
  lists: [{ rows: SCENARIOS.map(toScenarioRow) }],
};

function toScenarioRow({ checkNumber, title, expectedResult }: Scenario): Row {
  return {
    id: `check-${checkNumber}`,
    title: `${checkNumber}. ${title}`,
    details: [expectedResult],
    buttons: [{ label: `Set up check ${checkNumber}`, action: `set_up_check_${checkNumber}` }],
  };
}
