import { useEffect } from "react";
import { useRuntime, useSession } from "../runtime/contexts.ts";
import {
  createEventHandler,
  invalidateAfterHandshake,
  invalidateMissedChanges,
} from "./live-invalidation.ts";
import { openLiveSocket } from "./live-socket.ts";
import { useIsInForeground } from "./use-is-in-foreground.ts";
import { useIsOnline } from "./use-is-online.ts";

/** Keeps the cache current while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { apiUrl, probeServer } = useRuntime();
  const { client, queryClient } = useSession();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (!isOnline || !isInForeground) return undefined;
    // Catching up does not wait for the socket, which some networks block.
    void invalidateMissedChanges(queryClient, Date.now());
    return openLiveSocket({
      apiUrl,
      client,
      onEventsMissed: (missedUntil) => void invalidateAfterHandshake(queryClient, missedUntil),
      onEvent: createEventHandler(queryClient),
      // An idle screen sends no request, so nothing else would notice that the server has become unreachable.
      onDisconnect: probeServer,
    });
  }, [apiUrl, probeServer, client, queryClient, isOnline, isInForeground]);
}
