import type { TimeDeposit } from "@lending/core/api/deposits.ts";
import type { Payout } from "@lending/core/api/payouts.ts";
import type { UseQueryResult } from "@tanstack/react-query";
import { setCachedResponse } from "../../api/query-client.ts";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";

export function useDeposit(id: string): UseQueryResult<TimeDeposit> {
  return useApiQuery("GET /deposits/:id", { params: { id } });
}

export function useLatestPayout(depositId: string): Payout | undefined {
  return useApiQuery("GET /payouts", { query: { depositId } }).data?.items[0];
}

export function useCreateDeposit(): ApiMutation<"POST /deposits"> {
  return useApiMutation("POST /deposits", {
    invalidates: ["deposits", "applications", "home", "offers", "me"],
    updateCache: (queryClient, deposit) =>
      setCachedResponse(queryClient, "GET /deposits/:id", { params: { id: deposit.id } }, deposit),
  });
}

export function useDiscardDeposit(): ApiMutation<"DELETE /deposits/:id"> {
  return useApiMutation("DELETE /deposits/:id", {
    invalidates: ["deposits", "applications", "home", "offers"],
  });
}
