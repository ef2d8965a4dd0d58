import type { Area, City } from "@lending/core/api/addresses.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { cacheUser } from "../../api/use-me.ts";

export function useRegions(): UseQueryResult<Page<Area>> {
  return useApiQuery("GET /addresses/regions", {});
}

export function useCities(region: Area | null): UseQueryResult<Page<City>> {
  const params = { code: region?.code ?? "" };
  return useApiQuery("GET /addresses/regions/:code/cities", { params }, { enabled: region !== null });
}

export function useBarangays(city: Area | null): UseQueryResult<Page<Area>> {
  const params = { code: city?.code ?? "" };
  return useApiQuery("GET /addresses/cities/:code/barangays", { params }, { enabled: city !== null });
}

export function useSubmitKyc(): ApiMutation<"POST /kyc"> {
  return useApiMutation("POST /kyc", { invalidates: ["me", "home"], updateCache: cacheUser });
}
