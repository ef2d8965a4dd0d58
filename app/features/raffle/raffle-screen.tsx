import type { Raffle } from "@lending/core/api/raffle.ts";
import { RAFFLE_REASONS, type RaffleReason } from "@lending/core/raffle.ts";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Gift from "lucide-react-native/icons/gift";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useMe } from "../../api/use-me.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { Card, ListCard } from "../../ui/card.tsx";
import { Section, Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { RaffleHero } from "./raffle-hero.tsx";

const REASON_ICONS: Record<RaffleReason, LucideIcon> = {
  login: CalendarCheck,
  repayment: Banknote,
  new_product: Sparkles,
};

export function RaffleScreen({ navigation, route }: ScreenProps<"Raffle">): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("GET /raffle", { query: { raffleId: route.params?.id } });
  const kycStatus = useMe().data?.kycStatus;
  const needsVerification = kycStatus === "none" || kycStatus === "rejected";
  return (
    <Screen title={t("raffle.title")}>
      <Loaded query={query}>
        {(raffle) => (
          <ScreenBody>
            <Stack>
              <RaffleHero raffle={raffle} />
              {needsVerification && raffle.status !== "drawn" && (
                <Notice
                  tone="caution"
                  message={t("raffle.unverified")}
                  action={{ label: t("raffle.verify"), onPress: () => navigation.navigate("Kyc") }}
                />
              )}
            </Stack>
            <Section title={t("raffle.entries")}>
              <ListCard>
                {RAFFLE_REASONS.map((reason) => (
                  <ListRow
                    key={reason}
                    icon={REASON_ICONS[reason]}
                    title={t(`raffle.howToEarn.${reason}.action`)}
                    subtitle={t(`raffle.howToEarn.${reason}.limit`)}
                    trailing={<Text variant="heading">{raffle.entryCountByReason[reason]}</Text>}
                  />
                ))}
                <ListRow
                  title={t("raffle.seeEntries")}
                  onPress={() => navigation.navigate("RaffleEntries", { id: raffle.id })}
                />
              </ListCard>
            </Section>
            <Prizes prizes={raffle.prizes} />
            <Rules raffle={raffle} />
          </ScreenBody>
        )}
      </Loaded>
    </Screen>
  );
}

/** `prizes` has one element for each winner, so equal prizes share a row. */
function Prizes({ prizes }: { prizes: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("raffle.prizes")}>
      <ListCard>
        {[...new Set(prizes)].map((prize, index) => (
          <ListRow
            key={prize}
            icon={index === 0 ? Trophy : Gift}
            iconTone="reward"
            title={prize}
            subtitle={t("raffle.winners", {
              count: prizes.filter((candidate) => candidate === prize).length,
            })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function Rules({ raffle: { startsAt, drawAt, permitNumber, result } }: { raffle: Raffle }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("raffle.rules.title")}>
      <Card background="sunken">
        <Text variant="caption">{t("raffle.rules.period", { startsAt, drawAt })}</Text>
        <Text variant="caption">{t("raffle.rules.eligibility")}</Text>
        <Text variant="caption">{t("raffle.rules.draw")}</Text>
        {result && (
          <Text variant="label" selectable>
            {t("raffle.rules.seed", { seed: result.seed })}
          </Text>
        )}
        <Text variant="label" selectable>
          {t("raffle.rules.permit", { permitNumber })}
        </Text>
      </Card>
    </Section>
  );
}
