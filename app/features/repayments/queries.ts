import type { Home } from "@lending/core/api/home.ts";
import type { Repayment } from "@lending/core/api/repayments.ts";
import { SECOND_MS } from "@lending/core/day.ts";
import type { QueryClient, UseQueryResult } from "@tanstack/react-query";
import { getQueryKey, setCachedResponse } from "../../api/query-client.ts";
import type { Resource } from "../../api/route-types.ts";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useSession } from "../../runtime/contexts.ts";
import { useHome } from "../home/queries.ts";

export type PendingRepayment = Home["pendingRepayments"][number];

const FAST_POLL_COUNT = 20;
const FAST_POLL_INTERVAL_MS = 3 * SECOND_MS;
const SLOW_POLL_INTERVAL_MS = 30 * SECOND_MS;

export const ACCOUNT_RESOURCES: Resource[] = ["loans", "credit-line", "deposits"];

/** Polls while the repayment is pending, since a network may block the socket. */
export function useRepayment(id: string): UseQueryResult<Repayment> {
  return useApiQuery(
    "GET /repayments/:id",
    { params: { id } },
    {
      // A receipt names the next due, which later payments change.
      staleTime: FAST_POLL_INTERVAL_MS,
      refetchInterval: ({ state }) => {
        if (state.data?.status !== "pending") return false;
        return state.dataUpdateCount < FAST_POLL_COUNT && !state.error
          ? FAST_POLL_INTERVAL_MS
          : SLOW_POLL_INTERVAL_MS;
      },
    },
  );
}

/** Ignores a repayment whose result is already cached, which Home lists until its own refetch answers. */
export function usePendingRepayment(accountId: string): PendingRepayment | undefined {
  const { queryClient } = useSession();
  return useHome().data?.pendingRepayments.find(
    (repayment) => repayment.accountId === accountId && !hasCachedResult(queryClient, repayment.id),
  );
}

function hasCachedResult(queryClient: QueryClient, id: string): boolean {
  const cached = queryClient.getQueryData<Repayment>(getQueryKey("GET /repayments/:id", { params: { id } }));
  return cached !== undefined && cached.status !== "pending";
}

export function useStartRepayment(): ApiMutation<"POST /repayments"> {
  return useApiMutation("POST /repayments", {
    invalidates: ["home", "activity"],
    updateCache: cacheRepayment,
  });
}

export function useCancelRepayment(): ApiMutation<"POST /repayments/:id/cancel"> {
  return useApiMutation("POST /repayments/:id/cancel", { updateCache: cacheRepayment });
}

function cacheRepayment(queryClient: QueryClient, repayment: Repayment): void {
  setCachedResponse(queryClient, "GET /repayments/:id", { params: { id: repayment.id } }, repayment);
}
