import type { User } from "@lending/core/api/customers.ts";
import { formatPhone } from "@lending/core/phone.ts";
import type { KycStatus } from "@lending/core/profile.ts";
import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import IdCard from "lucide-react-native/icons/id-card";
import Landmark from "lucide-react-native/icons/landmark";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../api/use-me.ts";
import { useDevice } from "../../runtime/contexts.ts";
import { ListCard } from "../../ui/card.tsx";
import { Section, Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { LoadedSection } from "../../ui/loaded.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Caption } from "../../ui/text.tsx";
import type { Tone } from "../../ui/tokens.ts";
import { SignOutRow } from "../auth/sign-out-row.tsx";
import { LanguageRow } from "./language-row.tsx";

const KYC_TONES: Record<KycStatus, Tone> = {
  none: "caution",
  pending: "action",
  verified: "positive",
  rejected: "danger",
};

/** Only the first section needs the server, so signing out and the language work in any state. */
export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useDevice();
  const query = useMe();
  return (
    <Screen title={t("account.title")}>
      <ScreenBody>
        <LoadedSection query={query}>{(user) => <Identity user={user} />}</LoadedSection>
        <Section title={t("account.sections.settings")}>
          <ListCard>
            <LanguageRow />
            <ListRow
              icon={Bell}
              title={t("notifications.settings.title")}
              onPress={() => navigation.navigate("NotificationSettings")}
            />
          </ListCard>
        </Section>
        <Section title={t("account.sections.help")}>
          <ListCard>
            <ListRow
              icon={LifeBuoy}
              title={t("account.contact.title")}
              onPress={() => navigation.navigate("Contact")}
            />
            <ListRow
              icon={Landmark}
              title={t("account.legal.title")}
              onPress={() => navigation.navigate("LegalDisclosure")}
            />
            <ListRow
              icon={Lock}
              title={t("account.privacy.title")}
              onPress={() => navigation.navigate("Privacy")}
            />
          </ListCard>
        </Section>
        <Section title={t("account.sections.security")}>
          <ListCard>
            <ListRow
              icon={Smartphone}
              title={t("account.otherPhones.action")}
              onPress={() => navigation.navigate("OtherPhones")}
            />
            <SignOutRow />
            <ListRow
              icon={Trash}
              iconTone="danger"
              title={t("account.deletion.title")}
              onPress={() => navigation.navigate("DeleteAccount")}
            />
          </ListCard>
        </Section>
        <Caption align="center">{t("account.version", { appVersion })}</Caption>
      </ScreenBody>
    </Screen>
  );
}

function Identity({ user: { fullName, phone, kycStatus, isLocationBlocked } }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack>
      {isLocationBlocked && (
        <Notice
          tone="caution"
          icon={MapPin}
          message={t("account.location.blocked")}
          action={{
            label: t("account.location.checkAgain"),
            onPress: () => navigation.navigate("LocationCheck"),
          }}
        />
      )}
      <ListCard>
        <ListRow
          icon={UserRound}
          title={fullName ?? t("account.profile.title")}
          subtitle={formatPhone(phone)}
          onPress={() => navigation.navigate(kycStatus === "none" ? "Kyc" : "Profile")}
        />
        <ListRow
          icon={kycStatus === "verified" ? ShieldCheck : IdCard}
          iconTone={KYC_TONES[kycStatus]}
          title={t("kyc.statusTitle")}
          subtitle={t(`account.kycStatus.${kycStatus}`)}
          onPress={() => navigation.navigate("Kyc")}
        />
      </ListCard>
    </Stack>
  );
}
