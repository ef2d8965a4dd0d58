import type {
  CreditCode,
  CreditLine,
  CreditTxn,
  Statement,
  StatementDetail,
} from "@lending/core/api/credit-line.ts";
import { SECOND_MS } from "@lending/core/day.ts";
import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { invalidateResources, setCachedResponse } from "../../api/query-client.ts";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiPages, useApiQuery } from "../../api/use-api-query.ts";
import { useSession } from "../../runtime/contexts.ts";

const CODE_POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useCreditLine(creditLineId: string | undefined): UseQueryResult<CreditLine> {
  return useApiQuery("GET /credit-line", { query: { creditLineId } });
}

export function useCloseCreditLine(): ApiMutation<"DELETE /credit-line"> {
  return useApiMutation("DELETE /credit-line", {
    invalidates: ["credit-line", "home"],
    updateCache: (queryClient, line) =>
      setCachedResponse(queryClient, "GET /credit-line", { query: { creditLineId: line.id } }, line),
  });
}

export function useTransactions(creditLineId: string | undefined): UseInfiniteQueryResult<CreditTxn[]> {
  return useApiPages("GET /credit-line/transactions", { query: { creditLineId } });
}

export function useTransaction(id: string): UseQueryResult<CreditTxn> {
  return useApiQuery("GET /credit-line/transactions/:id", { params: { id } });
}

export function useStatements(creditLineId: string | undefined): UseInfiniteQueryResult<Statement[]> {
  return useApiPages("GET /credit-line/statements", { query: { creditLineId } });
}

export function useStatement(id: string): UseQueryResult<StatementDetail> {
  return useApiQuery("GET /credit-line/statements/:id", { params: { id } });
}

export function useCreditCode(id: string): UseQueryResult<CreditCode> {
  return useApiQuery("GET /credit-line/codes/:id", { params: { id } });
}

/** Polls an unused code and refreshes the balances after its sale, because a network may block the socket. */
export function usePolledCreditCode(id: string): UseQueryResult<CreditCode> {
  const { queryClient } = useSession();
  const codeQuery = useApiQuery(
    "GET /credit-line/codes/:id",
    { params: { id } },
    { refetchInterval: ({ state }) => state.data?.status === "issued" && CODE_POLL_INTERVAL_MS },
  );
  const isUsed = codeQuery.data?.status === "used";
  useEffect(() => {
    if (isUsed) void invalidateResources(queryClient, ["credit-line", "home", "activity"]);
  }, [isUsed, queryClient]);
  return codeQuery;
}

export function useCreateCreditCode(): ApiMutation<"POST /credit-line/codes"> {
  return useApiMutation("POST /credit-line/codes", {
    invalidates: ["credit-line", "me"],
    updateCache: (queryClient, creditCode) =>
      setCachedResponse(
        queryClient,
        "GET /credit-line/codes/:id",
        { params: { id: creditCode.id } },
        creditCode,
      ),
  });
}
