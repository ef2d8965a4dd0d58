import type { Application } from "@lending/core/api/applications.ts";
import type { QueryClient, UseQueryResult } from "@tanstack/react-query";
import { setCachedResponse } from "../../api/query-client.ts";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";

export function useApplication(id: string): UseQueryResult<Application> {
  return useApiQuery("GET /applications/:id", { params: { id } });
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
