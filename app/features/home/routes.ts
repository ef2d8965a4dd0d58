import type { Screens } from "../../navigation/params.ts";
import { ComingUpScreen } from "./coming-up-screen.tsx";

export type HomeParams = {
  ComingUp: undefined;
};

export const homeScreens: Screens<HomeParams> = {
  ComingUp: ComingUpScreen,
};
