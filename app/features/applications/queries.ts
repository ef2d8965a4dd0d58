import type { Application } from "@lending/core/api/applications.ts";
import { SECOND_MS } from "@lending/core/day.ts";
import type { QueryClient, UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { invalidateResources, setCachedResponse } from "../../api/query-client.ts";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useSession } from "../../runtime/contexts.ts";
import { useHome } from "../home/queries.ts";

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Polls an open application and refreshes Home when its status changes, because a network may block the socket. */
export function useApplication(id: string): UseQueryResult<Application> {
  const { queryClient } = useSession();
  const query = useApiQuery(
    "GET /applications/:id",
    { params: { id } },
    { refetchInterval: ({ state }) => state.data?.closedAt === null && POLL_INTERVAL_MS },
  );
  const status = query.data?.status;
  const statusOnHome = useHome().data?.applications.find((application) => application.id === id)?.status;
  const isHomeOutdated = status !== undefined && statusOnHome !== undefined && status !== statusOnHome;
  useEffect(() => {
    if (isHomeOutdated) void invalidateResources(queryClient, ["home", "dues", "loans", "activity"]);
  }, [isHomeOutdated, queryClient]);
  return query;
}

/** A refusal means that the offer or the customer's eligibility has changed, so both are read again. */
export function useSubmitApplication(): ApiMutation<"POST /applications"> {
  return useApiMutation("POST /applications", {
    invalidates: ["applications", "home", "offers", "me"],
    updateCache: cacheApplication,
  });
}

export function useCancelApplication(): ApiMutation<"POST /applications/:id/cancel"> {
  return useApiMutation("POST /applications/:id/cancel", {
    invalidates: ["applications", "home"],
    updateCache: cacheApplication,
  });
}

function cacheApplication(queryClient: QueryClient, application: Application): void {
  setCachedResponse(queryClient, "GET /applications/:id", { params: { id: application.id } }, application);
}
