import type { LiveEvent } from "@lending/core/api/live.ts";
import type { Query, QueryClient } from "@tanstack/react-query";
import { invalidateQueries, invalidateResources, matchesResources } from "./query-client.ts";
import type { Resource } from "./route-types.ts";

/** One payment sends several events within milliseconds, which should cost one refetch. */
const COALESCE_WINDOW_MS = 150;

const AFFECTED_RESOURCES: Record<LiveEvent["type"], Resource[]> = {
  application: ["applications", "home"],
  repayment: ["repayments", "loans", "credit-line", "deposits", "home", "activity"],
  account: ["loans", "credit-line", "deposits", "home", "dues", "activity"],
  payout: ["payouts", "deposits", "home", "activity"],
  kyc: ["me", "home"],
  notification: ["notifications", "raffle", "home", "activity"],
  session: [],
};

const LIVE_RESOURCES = Object.values(AFFECTED_RESOURCES).flat();

/**
 * Read again after every handshake, since a change during it sends no event. The customer watches these for
 * a result, and a changed Home has the accounts that it contradicts read again.
 */
const AWAITED_RESOURCES: Resource[] = ["home", "applications", "repayments", "payouts"];

export function createEventHandler(queryClient: QueryClient): (event: LiveEvent) => void {
  const pendingEventTypes = new Set<LiveEvent["type"]>();

  function flushEvents(): void {
    // A newer server may send a type that this version does not know.
    const resources = [...pendingEventTypes].flatMap((type) => AFFECTED_RESOURCES[type] ?? []);
    pendingEventTypes.clear();
    void invalidateResources(queryClient, resources);
  }

  return (event) => {
    if (pendingEventTypes.size === 0) setTimeout(flushEvents, COALESCE_WINDOW_MS);
    pendingEventTypes.add(event.type);
  };
}

/** Invalidates what may have changed without an event, except what is being read or was read after `missedUntil`. */
export function invalidateMissedChanges(queryClient: QueryClient, missedUntil: number): Promise<void> {
  return invalidateQueries(queryClient, (query) => mayHaveMissedChange(query, missedUntil));
}

/** Like `invalidateMissedChanges`, and also invalidates all of `AWAITED_RESOURCES`. */
export function invalidateAfterHandshake(queryClient: QueryClient, missedUntil: number): Promise<void> {
  return invalidateQueries(
    queryClient,
    (query) => matchesResources(query.queryKey, AWAITED_RESOURCES) || mayHaveMissedChange(query, missedUntil),
  );
}

function mayHaveMissedChange({ queryKey, state }: Query, missedUntil: number): boolean {
  return (
    matchesResources(queryKey, LIVE_RESOURCES) &&
    state.fetchStatus === "idle" &&
    state.dataUpdatedAt < missedUntil
  );
}
