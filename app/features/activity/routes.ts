import type { Screens } from "../../navigation/params.ts";

export type ActivityParams = Record<never, never>;

export const activityScreens: Screens<ActivityParams> = {};
