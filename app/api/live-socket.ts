import type { LiveEvent, LiveMessage } from "@lending/core/api/live.ts";
import { getBackoffDelay } from "./backoff.ts";
import type { CustomerClient } from "./customer-client.ts";

/** The access token has expired, or the sign-in has ended. */
const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveSocketOptions {
  apiUrl: string;
  client: CustomerClient;
  /** Responses read before `missedUntil`, in epoch milliseconds, may have changed without an event. */
  onEventsMissed: (missedUntil: number) => void;
  onEvent: (event: LiveEvent) => void;
  /** A working connection has dropped. */
  onDisconnect: () => void;
}

/** Keeps a connection to /live, reconnecting with back-off, until the returned function is called. */
export function openLiveSocket({
  apiUrl,
  client,
  onEventsMissed,
  onEvent,
  onDisconnect,
}: LiveSocketOptions): () => void {
  let socket: WebSocket | undefined;
  let isStopped = false;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function startConnecting(): void {
    client.getAccessToken().then(connectSocket, scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(startConnecting, getBackoffDelay(failureCount));
    failureCount += 1;
  }

  function connectSocket(accessToken: string): void {
    if (isStopped) return;
    const connectStartedAt = Date.now();
    let wasReady = false;
    socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/live`);
    socket.onopen = () => socket?.send(JSON.stringify({ token: accessToken }));
    socket.onmessage = ({ data }) => {
      const message: LiveMessage = JSON.parse(data);
      if (message.type !== "ready") return onEvent(message);
      failureCount = 0;
      // The server repeats `ready` when it may have lost events.
      onEventsMissed(wasReady ? Date.now() : connectStartedAt);
      wasReady = true;
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (wasReady) onDisconnect();
      // The client handles a refused refresh. After any other failure the next connection tries again.
      if (code === UNAUTHORIZED_CLOSE_CODE) client.refreshTokens(accessToken).catch(() => {});
    };
  }

  startConnecting();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
