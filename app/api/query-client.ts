import { MINUTE_MS } from "@lending/core/day.ts";
import {
  type InfiniteData,
  MutationCache,
  type Query,
  QueryCache,
  QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { isServerError, NetworkError } from "./errors.ts";
import {
  getResource,
  type QueryRoute,
  type RequestInput,
  type RequestParts,
  type Resource,
  type ResponseBody,
} from "./route-types.ts";

type QueryPredicate = (query: Query) => boolean;

/** Searches and pick lists. They are neither persisted nor kept in memory for long. */
export const LOOKUP_RESOURCES: Resource[] = ["stores", "addresses"];

/** A refetch reads a list page by page, so this bounds its cost as well as the list's size in storage. */
const MAX_RETAINED_PAGES = 2;

export function createQueryClient(onError: (error: Error) => void): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        // The socket reports changes, so the age of a response is only a fallback.
        // A long list is never stale, since its refetch costs a request for each page: see `resetLongLists`.
        staleTime: (query) => (isLongList(query.state.data) ? "static" : 5 * MINUTE_MS),
        gcTime: Infinity,
        // A NetworkError takes the app offline, which pauses the retry until the server answers again.
        retry: (failureCount, error) =>
          error instanceof NetworkError || (isServerError(error) && failureCount < 1),
      },
      // By default an offline mutation is queued, and a payment would start unasked on reconnecting.
      mutations: { networkMode: "always" },
    },
  });
  for (const resource of LOOKUP_RESOURCES)
    queryClient.setQueryDefaults([resource], { gcTime: 5 * MINUTE_MS });
  return queryClient;
}

export function getQueryKey(route: QueryRoute, { params, query }: RequestParts): QueryKey {
  return [getResource(route), route, { ...params, ...query }];
}

export function setCachedResponse<Key extends QueryRoute>(
  queryClient: QueryClient,
  route: Key,
  input: RequestInput<Key>,
  response: ResponseBody<Key>,
): void {
  queryClient.setQueryData<unknown>(getQueryKey(route, input), response);
}

export function matchesResources(queryKey: QueryKey, resources: readonly Resource[]): boolean {
  return resources.some((resource) => resource === queryKey[0]);
}

/** Marks the matching queries stale. Only those that a focused screen shows are refetched now, except long lists. */
export function invalidateQueries(queryClient: QueryClient, predicate: QueryPredicate): Promise<void> {
  return restartQueries(queryClient, (query) => predicate(query) && !isLongListInUse(query));
}

/**
 * Truncates and refetches the long lists in use. Invalidation skips them, since a refetch would cost a request
 * for each page and truncation would lose the scroll position. Call this when that position no longer matters.
 */
export function resetLongLists(queryClient: QueryClient): Promise<void> {
  const longLists = queryClient.getQueryCache().findAll({ predicate: isLongListInUse });
  return restartQueries(queryClient, (query) => longLists.includes(query));
}

async function restartQueries(queryClient: QueryClient, predicate: QueryPredicate): Promise<void> {
  // A response in flight may predate the change, and invalidation alone does not restart a first fetch.
  // Cancelling restores the data from before the fetch, so it must precede the truncation.
  await queryClient.cancelQueries({ predicate });
  // Matched again, so that a fetch that began in the meantime is not repeated.
  for (const query of queryClient.getQueryCache().findAll({ predicate }))
    query.setState({ data: dropLaterPages(query.state.data) });
  await queryClient.invalidateQueries({ predicate });
}

export function invalidateResources(queryClient: QueryClient, resources: readonly Resource[]): Promise<void> {
  return invalidateQueries(queryClient, (query) => matchesResources(query.queryKey, resources));
}

/** Returns any data other than a long list unchanged. */
export function dropLaterPages(data: unknown): unknown {
  if (!isLongList(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_RETAINED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_RETAINED_PAGES),
  };
}

function isLongListInUse(query: Query): boolean {
  return query.isActive() && isLongList(query.state.data);
}

function isLongList(data: unknown): data is InfiniteData<unknown> {
  return isPagedData(data) && data.pages.length > MAX_RETAINED_PAGES;
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}
