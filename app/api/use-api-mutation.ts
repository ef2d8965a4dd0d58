import type { RouteKey } from "@lending/core/api/routes.ts";
import { type QueryClient, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useSession } from "../runtime/contexts.ts";
import { addIdempotencyKeys } from "./idempotency.ts";
import { invalidateResources } from "./query-client.ts";
import type { RequestInput, Resource, ResponseBody } from "./route-types.ts";

export type ApiMutation<Key extends RouteKey> = UseMutationResult<
  ResponseBody<Key>,
  Error,
  RequestInput<Key>
>;

interface MutationOptions<Key extends RouteKey> {
  /** Read again whatever the outcome: a refusal or a lost response also suggests that the cache is out of date. */
  invalidates?: Resource[];
  /** Stores the response with `setCachedResponse`, so that the next screen needs no request to show it. */
  updateCache?: (queryClient: QueryClient, response: ResponseBody<Key>) => void;
}

export function useApiMutation<Key extends RouteKey>(
  route: Key,
  { invalidates = [], updateCache }: MutationOptions<Key> = {},
): ApiMutation<Key> {
  const { client, queryClient } = useSession();
  const [sendRequest] = useState(() => addIdempotencyKeys(client.sendRequest, randomUUID));
  return useMutation({
    mutationFn: (input: RequestInput<Key>) => sendRequest(route, input),
    onSuccess: (response) => updateCache?.(queryClient, response),
    onSettled: () => void invalidateResources(queryClient, invalidates),
  });
}
