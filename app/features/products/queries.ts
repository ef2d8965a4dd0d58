import type { Offers } from "@lending/core/api/offers.ts";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "../../api/use-api-query.ts";

export function useOffers(): UseQueryResult<Offers> {
  return useApiQuery("GET /offers", {});
}
