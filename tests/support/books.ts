import type { World } from "./world.ts";

/** Debits less credits in centavos, for each ledger account whose balance is not zero. */
export async function readLedgerBalances({ db }: World) {
  const balances: Record<string, number> = {};
  for (const { debit, credit, amount } of await db.selectFrom("journalEntries").selectAll().execute()) {
    balances[debit] = (balances[debit] ?? 0) + amount;
    balances[credit] = (balances[credit] ?? 0) - amount;
  }
  return Object.fromEntries(Object.entries(balances).filter(([, balance]) => balance !== 0));
}
