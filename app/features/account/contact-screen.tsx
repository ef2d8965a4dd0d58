import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../ui/card.tsx";
import { Section, Stack } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { IssuerList } from "./issuer-list.tsx";

const REGULATORS = [
  { topic: "lending", name: "Securities and Exchange Commission", website: "sec.gov.ph" },
  { topic: "banking", name: "Bangko Sentral ng Pilipinas", website: "bsp.gov.ph" },
  { topic: "privacy", name: "National Privacy Commission", website: "privacy.gov.ph" },
] as const;

export function ContactScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("account.contact.title")}>
      <ScreenBody>
        <Stack>
          <Text>{t("account.contact.message")}</Text>
          <Notice icon={ShieldCheck} message={t("account.contact.warning")} />
        </Stack>
        <IssuerList />
        <Section title={t("account.contact.unresolved")}>
          <ListCard>
            {REGULATORS.map(({ topic, name, website }) => (
              <ListRow
                key={topic}
                title={name}
                subtitle={t(`account.contact.regulators.${topic}`, { website })}
              />
            ))}
          </ListCard>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
