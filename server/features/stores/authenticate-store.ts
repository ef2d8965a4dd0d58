import type { Context } from "../../context.ts";
import type { StorePrincipal } from "../../http/authentication.ts";

export async function authenticateStore(
  _context: Context,
  _storeKey: string,
): Promise<StorePrincipal | undefined> {
  return undefined;
}
