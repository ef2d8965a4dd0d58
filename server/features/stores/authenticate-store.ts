import { hash } from "node:crypto";
import type { Context } from "../../context.ts";
import type { StorePrincipal } from "../../http/authentication.ts";

export function authenticateStore({ db }: Context, storeKey: string): Promise<StorePrincipal | undefined> {
  return db
    .selectFrom("storeKeys")
    .select("storeId")
    .where("keyHash", "=", hash("sha256", storeKey, "buffer"))
    .executeTakeFirst();
}
