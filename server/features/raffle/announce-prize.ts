import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { addNotifications } from "../notifications/add-notifications.ts";

export async function announcePrize(tx: Transaction, win: OwnedRow): Promise<void> {
  const { raffleId, prize } = await tx.db
    .selectFrom("raffleWins")
    .select(["raffleId", "prize"])
    .where("id", "=", win.id)
    .executeTakeFirstOrThrow();
  await addNotifications(tx, [{ userId: win.userId, event: { type: "raffle_prize", raffleId, prize } }]);
}
