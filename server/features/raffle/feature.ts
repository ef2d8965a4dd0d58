import { runTransaction } from "../../db/transaction.ts";
import type { Feature } from "../../feature.ts";
import { addRoute } from "../../http/route.ts";
import { announcePrize } from "./announce-prize.ts";
import { awardRaffleEntries } from "./award-entries.ts";
import { closeEndedRaffles } from "./close-raffles.ts";
import { listRaffleEntries, readRaffle } from "./read-raffle.ts";

export const raffleFeature: Feature = {
  addRoutes: (server, context) => {
    addRoute(server, "GET /raffle", ({ userId, query }) => readRaffle(context, userId, query.raffleId));

    addRoute(server, "GET /raffle/entries", ({ userId, query }) => listRaffleEntries(context, userId, query));

    addRoute(server, "POST /raffle/visits", ({ userId }) =>
      runTransaction(context, (tx) =>
        awardRaffleEntries(tx, [{ userId, reason: "login", earnedAt: tx.now }]),
      ),
    );
  },
  runGlobalDueWork: closeEndedRaffles,
  inboxHandlers: { raffle_won: announcePrize },
};
