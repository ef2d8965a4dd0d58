import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import type { CustomerStorage } from "../runtime/customer-storage.ts";
import { deserializeCache, serializeCache } from "./cache-serialization.ts";
import { LOOKUP_RESOURCES, matchesResources } from "./query-client.ts";

const CACHE_KEY = "cache";
const CODES_KEY = "codes";

/**
 * The cache outlives an app update. Increment this only in a release that cannot render the responses which
 * an earlier one cached: it discards them, and a customer who is offline then sees no balances.
 */
const CACHE_FORMAT_VERSION = "1";

interface PersistCacheOptions {
  queryClient: QueryClient;
  storage: CustomerStorage;
  onRestoreError: (error: unknown) => void;
}

/** Restores the cache, then saves it after every change. */
export async function persistCache({
  queryClient,
  storage,
  onRestoreError,
}: PersistCacheOptions): Promise<void> {
  let savedCodes = (await storage.secure.getItem(CODES_KEY)) ?? "{}";

  const persister = createAsyncStoragePersister({
    storage: storage.plain,
    key: CACHE_KEY,
    serialize: async (client) => {
      const { json, codes } = serializeCache(client);
      const currentCodes = JSON.stringify(codes);
      if (currentCodes !== savedCodes) await storage.secure.setItem(CODES_KEY, currentCodes);
      savedCodes = currentCodes;
      return json;
    },
    deserialize: (json) => deserializeCache(json, JSON.parse(savedCodes)),
  });

  const options: PersistQueryClientOptions = {
    queryClient,
    persister,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && !matchesResources(query.queryKey, LOOKUP_RESOURCES),
    },
  };
  await persistQueryClientRestore(options).catch(onRestoreError);
  persistQueryClientSubscribe(options);
}
