import type { Tokens } from "@lending/core/api/auth.ts";
import { onlineManager } from "@tanstack/react-query";
import { NetworkError } from "../api/errors.ts";
import type { Transport } from "../api/transport.ts";

/**
 * Ends a session on the server, now or when the app is next online. The token waits in memory alone:
 * if the process ends first, no copy of it remains, and the session expires unused.
 */
export function revokeSession(transport: Transport, tokens: Tokens): void {
  transport("POST /auth/sign-out", { body: { refreshToken: tokens.refreshToken } }).catch(
    (error: unknown) => {
      if (error instanceof NetworkError) runOnReconnect(() => revokeSession(transport, tokens));
    },
  );
}

function runOnReconnect(callback: () => void): void {
  const unsubscribe = onlineManager.subscribe((isOnline) => {
    if (!isOnline) return;
    unsubscribe();
    callback();
  });
}
