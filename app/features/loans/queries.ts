import type { Loan } from "@lending/core/api/loans.ts";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "../../api/use-api-query.ts";

export function useLoan(id: string): UseQueryResult<Loan> {
  return useApiQuery("GET /loans/:id", { params: { id } });
}
