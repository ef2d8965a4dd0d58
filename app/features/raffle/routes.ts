import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type RaffleParams = {
  Raffle: undefined;
};

export const raffleScreens: Screens<RaffleParams> = {
  Raffle: PlaceholderScreen,
};
