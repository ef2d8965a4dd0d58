import type { Day } from "@lending/core/day.ts";
import { useEffect, useEffectEvent } from "react";
import { invalidateResources } from "../../api/query-client.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useIsInForeground } from "../../api/use-is-in-foreground.ts";
import { useIsOnline } from "../../api/use-is-online.ts";
import { useToday } from "../../api/use-server-time.ts";
import { useSession } from "../../runtime/contexts.ts";
import { useStoredValue } from "../../runtime/use-stored-value.ts";
import { useHome } from "../home/queries.ts";

/** Reports each opening of the app during a raffle. The server awards at most one entry a day. */
export function useRaffleVisit(): void {
  const { queryClient } = useSession();
  const raffleId = useHome().data?.raffle?.id;
  const today = useToday();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const [lastVisitDay, setLastVisitDay] = useStoredValue<Day>("lastRaffleVisitDay");
  const { mutate: reportVisit } = useApiMutation("POST /raffle/visits");

  // At launch the entry can be awarded before the socket has connected to announce it.
  const refreshEntries = useEffectEvent((visitDay: Day) => {
    if (visitDay === lastVisitDay) return;
    setLastVisitDay(visitDay);
    void invalidateResources(queryClient, ["home", "raffle", "activity", "notifications"]);
  });

  useEffect(() => {
    if (raffleId && isOnline && isInForeground) reportVisit({}, { onSuccess: () => refreshEntries(today) });
  }, [raffleId, today, isOnline, isInForeground, reportVisit]);
}
