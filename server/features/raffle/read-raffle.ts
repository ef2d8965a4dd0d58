import type { Raffle, RaffleEntry } from "@lending/core/api/raffle.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import type { RaffleReason } from "@lending/core/raffle.ts";
import type { Selectable, SelectQueryBuilder } from "kysely";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { paginateQuery, toPage } from "../../db/pagination.ts";
import type { DB, Raffles } from "../../db/schema.generated.ts";
import { createNotFoundError } from "../../refusal-error.ts";

export async function readRaffle(
  context: Context,
  userId: string,
  raffleId: string | undefined,
): Promise<Raffle> {
  const { db, clock } = context;
  const raffle = await findStartedRaffle(context, raffleId);
  if (!raffle) throw createNotFoundError();
  const { id, seed, status, startsAt, drawAt } = raffle;
  const entryCountByReason = await countEntriesByReason(db, raffle, userId);
  return {
    ...raffle,
    startsAt: startsAt.toISOString(),
    drawAt: drawAt.toISOString(),
    // Due work may not have reached the raffle yet.
    status: status === "open" && drawAt <= clock.now() ? "closed" : status,
    entryCount: Object.values(entryCountByReason).reduce((total, count) => total + count),
    entryCountByReason,
    result: seed === null ? null : { seed, prize: await findPrize(db, id, userId) },
  };
}

export async function listRaffleEntries(
  context: Context,
  userId: string,
  { raffleId, cursor }: { raffleId?: string; cursor?: string },
): Promise<Page<RaffleEntry>> {
  const raffle = await findStartedRaffle(context, raffleId);
  if (!raffle) return { items: [], nextCursor: null };
  const query = selectEntries(context.db, raffle, userId).select([
    "id",
    "raffleId",
    "userId",
    "reason",
    "createdAt",
  ]);
  return toPage(
    await paginateQuery(query, { time: "createdAt", id: "id" }, cursor).execute(),
    ({ createdAt, id }) => ({ time: createdAt, id }),
    (entry) => ({ ...entry, createdAt: entry.createdAt.toISOString() }),
  );
}

/** The raffle `raffleId`, or without it the latest. A raffle stays hidden until it starts. */
function findStartedRaffle(
  { db, clock }: Context,
  raffleId: string | undefined,
): Promise<Selectable<Raffles> | undefined> {
  const startedRaffles = db.selectFrom("raffles").selectAll().where("startsAt", "<=", clock.now());
  const query = raffleId
    ? startedRaffles.where("id", "=", raffleId)
    : startedRaffles.orderBy("startsAt", "desc").limit(1);
  return query.executeTakeFirst();
}

/** Raffles never overlap, so the period selects the raffle's entries and keeps the query on the primary key. */
function selectEntries(
  db: Database,
  { startsAt, drawAt }: Selectable<Raffles>,
  userId: string,
): SelectQueryBuilder<DB, "raffleEntries", object> {
  return db
    .selectFrom("raffleEntries")
    .where("userId", "=", userId)
    .where("createdAt", ">=", startsAt)
    .where("createdAt", "<", drawAt);
}

async function countEntriesByReason(
  db: Database,
  raffle: Selectable<Raffles>,
  userId: string,
): Promise<Record<RaffleReason, number>> {
  const rows = await selectEntries(db, raffle, userId)
    .select(["reason", db.fn.countAll<number>().as("entryCount")])
    .groupBy("reason")
    .execute();
  const countByReason = { login: 0, repayment: 0, new_product: 0 };
  for (const { reason, entryCount } of rows) countByReason[reason] = entryCount;
  return countByReason;
}

async function findPrize(db: Database, raffleId: string, userId: string): Promise<string | null> {
  const win = await db
    .selectFrom("raffleWins")
    .select("prize")
    .where("raffleId", "=", raffleId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return win?.prize ?? null;
}
