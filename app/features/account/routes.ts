import type { Screens } from "../../navigation/params.ts";
import { ContactScreen } from "./contact-screen.tsx";
import { DeleteAccountScreen } from "./delete-account-screen.tsx";
import { EditProfileScreen } from "./edit-profile-screen.tsx";
import { LegalScreen } from "./legal-screen.tsx";
import { LocationCheckScreen } from "./location-check-screen.tsx";
import { OtherPhonesScreen } from "./other-phones-screen.tsx";
import { PrivacyScreen } from "./privacy-screen.tsx";
import { ProfileScreen } from "./profile-screen.tsx";

export type AccountParams = {
  Profile: undefined;
  EditProfile: { section: "address" | "work" };
  LegalDisclosure: undefined;
  Privacy: undefined;
  Contact: undefined;
  OtherPhones: undefined;
  DeleteAccount: undefined;
  LocationCheck: undefined;
};

export const accountScreens: Screens<AccountParams> = {
  Profile: ProfileScreen,
  EditProfile: EditProfileScreen,
  LegalDisclosure: LegalScreen,
  Privacy: PrivacyScreen,
  Contact: ContactScreen,
  OtherPhones: OtherPhonesScreen,
  DeleteAccount: DeleteAccountScreen,
  LocationCheck: LocationCheckScreen,
};
