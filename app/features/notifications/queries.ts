import type { FeedItem } from "@lending/core/api/notifications.ts";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { resetLongLists } from "../../api/query-client.ts";
import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiPages } from "../../api/use-api-query.ts";
import { useSession } from "../../runtime/contexts.ts";

export function useFeed(): UseInfiniteQueryResult<FeedItem[]> {
  return useApiPages("GET /notifications", {});
}

export function useMarkRead(): ApiMutation<"POST /notifications/read"> {
  return useApiMutation("POST /notifications/read", { invalidates: ["home", "notifications"] });
}

/** The feed stays subscribed for announcements, and no event would refetch it while it is a long list. */
export function useFeedResetOnExit(): void {
  const { queryClient } = useSession();
  useEffect(() => () => void resetLongLists(queryClient), [queryClient]);
}
