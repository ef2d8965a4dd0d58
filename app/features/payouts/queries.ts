import type { Payout } from "@lending/core/api/payouts.ts";
import type { UseQueryResult } from "@tanstack/react-query";
import { setCachedResponse } from "../../api/query-client.ts";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";

export type PayoutMutation = ApiMutation<"POST /payouts">;

export function usePayout(id: string): UseQueryResult<Payout> {
  return useApiQuery("GET /payouts/:id", { params: { id } });
}

export function useRequestPayout(): PayoutMutation {
  return useApiMutation("POST /payouts", {
    invalidates: ["payouts", "deposits", "home", "activity"],
    updateCache: (queryClient, payout) =>
      setCachedResponse(queryClient, "GET /payouts/:id", { params: { id: payout.id } }, payout),
  });
}
