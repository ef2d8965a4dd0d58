import type { Context } from "../../context.ts";
import type { CustomerPrincipal } from "../../http/authentication.ts";
import { verifyAccessToken } from "./tokens.ts";

/** The session is read on every request, so that a sign-out on any server ends its tokens at once. */
export async function authenticateCustomer(
  context: Context,
  accessToken: string,
): Promise<CustomerPrincipal | undefined> {
  const principal = await verifyAccessToken(context, accessToken);
  if (!principal) return undefined;
  const session = await context.db
    .selectFrom("sessions")
    .select("userId")
    .where("id", "=", principal.sessionId)
    .executeTakeFirst();
  return session?.userId === principal.userId ? principal : undefined;
}
