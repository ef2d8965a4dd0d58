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

interface PersistCacheOptions {
  queryClient: QueryClient;
  storage: CustomerStorage;
  /** Another version's cache is discarded, since its responses may have another shape. */
  appVersion: string;
  onRestoreError: (error: unknown) => void;
}

/** Restores the cache, then saves it after every change. */
export async function persistCache({
  queryClient,
  storage,
  appVersion,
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
    buster: appVersion,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && !matchesResources(query.queryKey, LOOKUP_RESOURCES),
    },
  };
  await persistQueryClientRestore(options).catch(onRestoreError);
  persistQueryClientSubscribe(options);
}
