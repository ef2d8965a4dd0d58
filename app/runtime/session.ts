import type { SignInResult, Tokens } from "@lending/core/api/auth.ts";
import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";
import { createCustomerClient, type CustomerClient } from "../api/customer-client.ts";
import { persistCache } from "../api/persist-cache.ts";
import { createQueryClient, setCachedResponse } from "../api/query-client.ts";
import type { Transport } from "../api/transport.ts";
import type { Device } from "../device.ts";
import { type CustomerStorage, openCustomerStorage, type PlainStorage } from "./customer-storage.ts";
import { loadPersistedStore } from "./persisted-store.ts";
import { revokeSession } from "./revoke-session.ts";

/** One customer's sign-in. Nothing in it is shared with another sign-in. */
export interface Session {
  /** The customer has just signed in, and has never submitted a profile. */
  isNewUser: boolean;
  client: CustomerClient;
  queryClient: QueryClient;
  storage: CustomerStorage;
  /** Drafts and other small values, by name. See `useStoredValue`. */
  storedValues: StoreApi<Record<string, unknown>>;
  /** Sensitive drafts, by name. They are never written to storage. */
  memoryValues: StoreApi<Record<string, unknown>>;
}

interface SessionState {
  session: Session | null;
  /** The last session ended without the customer signing out on this phone. */
  wasEndedByServer: boolean;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  restoreSession: () => Promise<void>;
  signIn: (result: SignInResult) => Promise<void>;
  /** Works offline. */
  signOut: () => Promise<void>;
}

interface SessionManagerOptions {
  device: Device;
  plainStorage: PlainStorage;
  transport: Transport;
  getServerTime: () => number;
  onRequestError: (error: Error) => void;
}

export function createSessionManager({
  device,
  plainStorage,
  transport,
  getServerTime,
  onRequestError,
}: SessionManagerOptions): SessionManager {
  const store = createStore<SessionState>(() => ({ session: null, wasEndedByServer: false }));

  async function openSession(
    storage: CustomerStorage,
    userId: string,
    initialTokens: Tokens,
  ): Promise<Session> {
    device.crashReporter.setUserId(userId);
    const client = createCustomerClient({
      transport,
      initialTokens,
      getServerTime,
      saveTokens: (tokens) => storage.secure.setItem("tokens", JSON.stringify(tokens)),
      onRefreshRefused: () => {
        if (store.getState().session?.client === client) void closeSession({ wasEndedByServer: true });
      },
    });
    const queryClient = createQueryClient(onRequestError);
    const [storedValues] = await Promise.all([
      loadPersistedStore(storage.plain, "values", {}),
      persistCache({ queryClient, storage, onRestoreError: device.crashReporter.reportError }),
    ]);
    const memoryValues = createStore(() => ({}));
    return { isNewUser: false, client, queryClient, storage, storedValues, memoryValues };
  }

  async function closeSession({ wasEndedByServer }: Pick<SessionState, "wasEndedByServer">): Promise<void> {
    const { session } = store.getState();
    store.setState({ session: null, wasEndedByServer });
    session?.queryClient.clear();
    device.crashReporter.setUserId(null);
    await Promise.all([session?.storage.wipeData(), device.notifications.clearNotifications()]);
    device.deleteSharedFiles();
  }

  async function restoreSession(): Promise<void> {
    const storage = openCustomerStorage(plainStorage, device.secrets);
    const [userId, tokens] = await Promise.all([
      storage.plain.getItem("id"),
      storage.secure.getItem("tokens"),
    ]);
    // One without the other is left by an interrupted sign-out, or by iOS, which keeps secrets after an uninstall.
    if (userId === null || tokens === null) return storage.wipeData();
    store.setState({ session: await openSession(storage, userId, JSON.parse(tokens)) });
  }

  async function signIn({ user, ...tokens }: SignInResult): Promise<void> {
    // A session that could not be restored has left its data behind.
    await openCustomerStorage(plainStorage, device.secrets).wipeData();
    const storage = openCustomerStorage(plainStorage, device.secrets);
    await Promise.all([
      storage.plain.setItem("id", user.id),
      storage.secure.setItem("tokens", JSON.stringify(tokens)),
    ]);
    const session = await openSession(storage, user.id, tokens);
    setCachedResponse(session.queryClient, "GET /me", {}, user);
    store.setState({ session: { ...session, isNewUser: user.kycStatus === "none" } });
  }

  async function signOut(): Promise<void> {
    const { session } = store.getState();
    if (!session) return;
    revokeSession(transport, session.client.getTokens());
    await closeSession({ wasEndedByServer: false });
  }

  return { store, restoreSession, signIn, signOut };
}
