import type { Page } from "@lending/core/api/schemas.ts";
import type { QueryKey } from "@tanstack/react-query";
import type { CustomerClient } from "./customer-client.ts";
import { getQueryKey } from "./query-client.ts";
import type { PagedRoute, QueryRoute, RequestInput, ResponseBody } from "./route-types.ts";

export type PageItem<Key extends PagedRoute> = ResponseBody<Key> extends Page<infer Item> ? Item : never;

interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

interface PagedQueryDefinition<Item> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string }) => Promise<Page<Item>>;
  initialPageParam: string;
  getNextPageParam: (page: Page<Item>) => string | null;
}

export function defineQuery<Key extends QueryRoute>(
  client: CustomerClient,
  route: Key,
  input: RequestInput<Key>,
): QueryDefinition<ResponseBody<Key>> {
  return { queryKey: getQueryKey(route, input), queryFn: () => client.sendRequest(route, input) };
}

export function definePagedQuery<Key extends PagedRoute>(
  client: CustomerClient,
  route: Key,
  input: RequestInput<Key>,
): PagedQueryDefinition<PageItem<Key>> {
  function fetchPage(cursor: string | undefined): Promise<Page<PageItem<Key>>> {
    // The compiler cannot follow `PagedRoute` through `Key`.
    return client.sendRequest(route, { ...input, query: { ...input.query, cursor } }) as Promise<
      Page<PageItem<Key>>
    >;
  }

  return {
    queryKey: [...getQueryKey(route, input), "pages"],
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  };
}
