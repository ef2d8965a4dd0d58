import type { Context } from "../../context.ts";
import type { CustomerPrincipal } from "../../http/authentication.ts";

export async function authenticateCustomer(
  _context: Context,
  _accessToken: string,
): Promise<CustomerPrincipal | undefined> {
  return undefined;
}
