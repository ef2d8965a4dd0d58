import { expect, test } from "vitest";
import { createLocalization } from "../../i18n/localization.ts";
import { listTimelineSteps } from "./timeline-steps.ts";

const INSTANT = "2027-01-15T02:00:00Z";

const { i18n } = await createLocalization(
  () => "en",
  () => "2027-01-15",
);

test.each([
  ["submitted", null, ["current: We're reviewing it", "upcoming: Show your code at the store"]],
  ["approved", INSTANT, ["done: We approved it", "current: Show your code at the store"]],
  ["converted", INSTANT, ["done: We approved it", "done: The store confirmed your purchase"]],
  ["expired", INSTANT, ["done: We approved it", "stopped: Expired"]],
  ["rejected", INSTANT, ["stopped: Not approved"]],
  ["cancelled", null, ["stopped: Cancelled"]],
  ["cancelled", INSTANT, ["done: We approved it", "stopped: Cancelled"]],
])("the timeline of a %s loan application with decidedAt %s", (status, decidedAt, expected) => {
  const application = { product: "product", status, createdAt: INSTANT, decidedAt, closedAt: INSTANT };
  const steps = listTimelineSteps(i18n.t, application).map(({ state, title }) => `${state}: ${title}`);
  expect(steps).toEqual(["done: Submitted", ...expected]);
});
