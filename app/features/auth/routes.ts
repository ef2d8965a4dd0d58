import type { Screens } from "../../navigation/params.ts";
import { OtpScreen } from "./otp-screen.tsx";
import type { SentOtp } from "./queries.ts";
import { WelcomeScreen } from "./welcome-screen.tsx";

export type AuthParams = {
  Welcome: undefined;
  Otp: SentOtp;
};

export const authScreens: Screens<AuthParams> = {
  Welcome: WelcomeScreen,
  Otp: OtpScreen,
};
