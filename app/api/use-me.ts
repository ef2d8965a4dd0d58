import type { User } from "@lending/core/api/customers.ts";
import type { QueryClient, UseQueryResult } from "@tanstack/react-query";
import { setCachedResponse } from "./query-client.ts";
import { type ApiMutation, useApiMutation } from "./use-api-mutation.ts";
import { useApiQuery } from "./use-api-query.ts";

/** The signed-in customer. Sign-in caches it, so it is available offline. */
export function useMe(): UseQueryResult<User> {
  return useApiQuery("GET /me", {});
}

export function useUpdateMe(): ApiMutation<"PATCH /me"> {
  return useApiMutation("PATCH /me", { updateCache: cacheUser });
}

export function cacheUser(queryClient: QueryClient, user: User): void {
  setCachedResponse(queryClient, "GET /me", {}, user);
}
