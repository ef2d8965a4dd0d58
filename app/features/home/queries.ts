import type { AccountDue, Home } from "@lending/core/api/home.ts";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "../../api/use-api-query.ts";

/** Stays current while another screen covers it, because it is what a cold start without a signal shows. */
export function useHome(): UseQueryResult<Home> {
  return useApiQuery("GET /home", {}, { subscribed: true });
}

export function useDues(): UseQueryResult<{ dues: AccountDue[] }> {
  return useApiQuery("GET /dues", {});
}
