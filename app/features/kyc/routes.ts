import type { Screens } from "../../navigation/params.ts";
import { KycScreen } from "./kyc-screen.tsx";

export type KycParams = {
  Kyc: undefined;
};

export const kycScreens: Screens<KycParams> = {
  Kyc: KycScreen,
};
