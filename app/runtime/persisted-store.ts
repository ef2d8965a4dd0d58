import { createStore, type StoreApi } from "zustand";

export interface KeyValueStorage<Key extends string = string> {
  getItem: (key: Key) => Promise<string | null>;
  setItem: (key: Key, value: string) => Promise<void>;
  removeItem: (key: Key) => Promise<void>;
}

/** A store that starts from its saved state, so that reads are synchronous, and saves every change. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  defaults: State,
): Promise<StoreApi<State>> {
  const savedState: Partial<State> = JSON.parse((await storage.getItem(key)) ?? "{}");
  const store = createStore<State>(() => ({ ...defaults, ...savedState }));
  store.subscribe((state) => void storage.setItem(key, JSON.stringify(state)));
  return store;
}
