import type { DepositSummary, TimeDeposit } from "@lending/core/api/deposits.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import { toManilaDay } from "@lending/core/day.ts";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { paginateQuery, toPage } from "../../db/pagination.ts";
import type { OwnedRow } from "../../feature.ts";
import { loadStates } from "../ledger/load-states.ts";
import { readAccount, readSnapshot } from "../ledger/read-account.ts";
import { loadIssuer } from "../offers/load-offers.ts";
import { depositProduct } from "./product.ts";
import type { DepositState } from "./save-positions.ts";

export async function readDeposit(context: Context, key: OwnedRow): Promise<TimeDeposit> {
  const state = await readAccount(context, depositProduct, key);
  return { ...toDepositSummary(state), issuer: await loadIssuer(context.db, state.account.issuerId) };
}

export async function listDeposits(
  context: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<DepositSummary>> {
  const today = toManilaDay(context.clock.now());
  const states = await readSnapshot(context, async (db) => {
    const query = db
      .selectFrom("accounts")
      .selectAll()
      .where("userId", "=", userId)
      .where("kind", "=", "deposit");
    const accounts = await paginateQuery(query, { time: "createdAt", id: "id" }, cursor).execute();
    return loadStates(db, depositProduct, accounts, today);
  });
  return toPage(states, ({ account }) => ({ time: account.createdAt, id: account.id }), toDepositSummary);
}

export function loadUnfundedDeposits(db: Database, userId: string): Promise<OwnedRow[]> {
  return db
    .selectFrom("timeDeposits")
    .select(["id", "userId"])
    .where("userId", "=", userId)
    .where("status", "=", "awaiting_funding")
    .execute();
}

function toDepositSummary({ facts, position }: DepositState): DepositSummary {
  const { status, openedAt, maturesAt, balance, withdrawal } = position;
  return {
    ...facts,
    ...position.quote,
    status,
    openedAt,
    maturesAt,
    balance,
    withdrawal,
    createdAt: facts.createdAt.toISOString(),
  };
}
