import type { KeyValueStorage } from "./persisted-store.ts";

const PLAIN_KEY_PREFIX = "customer.";

/** The secure store cannot list its keys, so `wipeData` needs them named here. */
const SECURE_KEYS = ["tokens", "codes"] as const;

export interface PlainStorage extends KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

/** All that the phone stores about one customer. */
export interface CustomerStorage {
  plain: KeyValueStorage;
  secure: KeyValueStorage<(typeof SECURE_KEYS)[number]>;
  /** Deletes it all. Later writes, such as a throttled save of the cache, are ignored. */
  wipeData: () => Promise<void>;
}

export function openCustomerStorage(plainStorage: PlainStorage, secrets: KeyValueStorage): CustomerStorage {
  let isWiped = false;

  function guardWrites(storage: KeyValueStorage, keyPrefix: string): KeyValueStorage {
    return {
      getItem: (key) => storage.getItem(keyPrefix + key),
      setItem: async (key, value) => {
        if (!isWiped) await storage.setItem(keyPrefix + key, value);
      },
      removeItem: (key) => storage.removeItem(keyPrefix + key),
    };
  }

  async function wipeData(): Promise<void> {
    isWiped = true;
    await Promise.all(SECURE_KEYS.map((key) => secrets.removeItem(key)));
    const plainKeys = (await plainStorage.getAllKeys()).filter((key) => key.startsWith(PLAIN_KEY_PREFIX));
    await Promise.all(plainKeys.map((key) => plainStorage.removeItem(key)));
  }

  return { plain: guardWrites(plainStorage, PLAIN_KEY_PREFIX), secure: guardWrites(secrets, ""), wipeData };
}
