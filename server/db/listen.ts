import { Client, escapeIdentifier } from "pg";
import type { Context } from "../context.ts";

const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 10_000;

export interface ChannelHandlers {
  onPayload: (payload: string) => void;
  /** Called after every connection, because notifications sent while disconnected are lost. */
  onConnect: () => void;
}

export interface Subscription {
  close(): Promise<void>;
}

/** LISTENs on a dedicated connection, and reconnects until closed. Resolves after the first attempt. */
export async function subscribeToChannel(
  { config, logger }: Context,
  channel: string,
  handlers: ChannelHandlers,
): Promise<Subscription> {
  let activeClient: Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function logConnectionError(error: unknown): void {
    logger.warn({ err: error, channel }, "LISTEN connection failed");
  }

  async function connectClient(): Promise<void> {
    const client = new Client({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    });
    activeClient = client;
    client.on("error", logConnectionError);
    client.on("notification", ({ payload = "" }) => handlers.onPayload(payload));
    client.once("end", () => {
      if (!isClosed) reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${escapeIdentifier(channel)}`);
      handlers.onConnect();
    } catch (error) {
      logConnectionError(error);
      await client.end();
    }
  }

  await connectClient();
  return {
    close: async () => {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await activeClient?.end();
    },
  };
}
