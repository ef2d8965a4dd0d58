import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type AccountParams = {
  LocationCheck: undefined;
};

export const accountScreens: Screens<AccountParams> = {
  LocationCheck: PlaceholderScreen,
};
