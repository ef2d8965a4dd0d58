import type { FeedItem } from "@lending/core/api/notifications.ts";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiPages } from "../../api/use-api-query.ts";

export function useFeed(): UseInfiniteQueryResult<FeedItem[]> {
  return useApiPages("GET /notifications", {});
}

export function useMarkRead(): ApiMutation<"POST /notifications/read"> {
  return useApiMutation("POST /notifications/read", { invalidates: ["home", "notifications"] });
}
