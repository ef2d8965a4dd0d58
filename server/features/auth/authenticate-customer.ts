import type { Context } from "../../context.ts";
import type { CustomerPrincipal } from "../../http/authentication.ts";
import { hasSession } from "./session-lookup.ts";
import { verifyAccessToken } from "./tokens.ts";

export async function authenticateCustomer(
  context: Context,
  accessToken: string,
): Promise<CustomerPrincipal | undefined> {
  const principal = verifyAccessToken(context, accessToken);
  return principal && (await hasSession(context.db, principal.sessionId)) ? principal : undefined;
}
