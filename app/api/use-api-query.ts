import type { Page } from "@lending/core/api/schemas.ts";
import { useIsFocused } from "@react-navigation/native";
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSession } from "../runtime/contexts.ts";
import { definePagedQuery, defineQuery, type PageItem } from "./query-definitions.ts";
import type { PagedRoute, QueryRoute, RequestInput, ResponseBody } from "./route-types.ts";

type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  "enabled" | "refetchInterval" | "staleTime" | "subscribed"
>;

/** Reads a route through the cache. To save data, a covered screen refetches only when it is focused again. */
export function useApiQuery<Key extends QueryRoute>(
  route: Key,
  input: RequestInput<Key>,
  options?: QueryOptions<ResponseBody<Key>>,
): UseQueryResult<ResponseBody<Key>> {
  const { client } = useSession();
  return useQuery({ ...defineQuery(client, route, input), subscribed: useIsFocused(), ...options });
}

interface PagesOptions {
  /** Shows the last input's items until those of a new input arrive, as a search should. */
  keepsPreviousItems?: boolean;
}

/** Reads a list route page by page. `data` is the items of all the pages read so far. */
export function useApiPages<Key extends PagedRoute>(
  route: Key,
  input: RequestInput<Key>,
  { keepsPreviousItems = false }: PagesOptions = {},
): UseInfiniteQueryResult<PageItem<Key>[]> {
  const { client } = useSession();
  return useInfiniteQuery({
    ...definePagedQuery(client, route, input),
    select: flattenPages,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
