import { formatInstant } from "@lending/core/day-text.ts";
import type { Database } from "@lending/server/db/database.ts";
import type { NotNull } from "kysely";
import { MAX_ROW_COUNT, type Row } from "../panel.ts";

const START_ROW: Row = {
  id: "new-raffle",
  title: "No raffle is running",
  buttons: [{ label: "Start a raffle", action: "start_raffle" }],
};

export async function loadRaffleRows(db: Database): Promise<Row[]> {
  const raffle = await db
    .selectFrom("ops.raffles")
    .selectAll()
    .orderBy("startsAt", "desc")
    .limit(1)
    .$narrowType<{ id: NotNull; drawAt: NotNull }>()
    .executeTakeFirst();
  if (!raffle) return [START_ROW];

  const { id, status, drawAt, entryCount } = raffle;
  const summary = { id: `raffle-${id}`, title: `Draw on ${formatInstant(drawAt, "en")}`, status };
  if (status === "drawn") return [{ ...summary, details: await describeWinners(db, id) }, START_ROW];
  if (status === "open") {
    return [
      { ...summary, details: [`Entries so far: ${entryCount}. To draw it, move the calendar to the draw.`] },
    ];
  }
  return [
    {
      ...summary,
      details: [`Entries: ${entryCount}`],
      hiddenFields: { id },
      fields: [{ name: "seed", label: "Publicly drawn seed", value: "04-11-23-35-42-58" }],
      buttons: [{ label: "Draw", action: "draw_raffle", variant: "primary" }],
    },
  ];
}

async function describeWinners(db: Database, raffleId: string): Promise<string[]> {
  const winners = await db
    .selectFrom("ops.raffleWinners")
    .select(["prize", "fullName"])
    .where("raffleId", "=", raffleId)
    .orderBy("rank")
    .limit(MAX_ROW_COUNT)
    .execute();
  return winners.map(({ prize, fullName }) => `${prize}: ${fullName}`);
}
