import type { Screens } from "../../navigation/params.ts";
import { EntriesScreen } from "./entries-screen.tsx";
import { RaffleScreen } from "./raffle-screen.tsx";

export type RaffleParams = {
  /** Without `id`, the latest raffle. */
  Raffle: { id: string } | undefined;
  RaffleEntries: { id: string };
};

export const raffleScreens: Screens<RaffleParams> = {
  Raffle: RaffleScreen,
  RaffleEntries: EntriesScreen,
};
