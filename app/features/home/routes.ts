import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type HomeParams = {
  ComingUp: undefined;
};

export const homeScreens: Screens<HomeParams> = {
  ComingUp: PlaceholderScreen,
};
