import { auditBooks } from "@lending/server/features/audit/audit-books.ts";
import type { World } from "./world.ts";

/** Resolves to `[]` when the books agree. */
export function findDiscrepancies(world: World) {
  return auditBooks(world.server.context);
}
