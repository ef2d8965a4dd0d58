import type { Home } from "@lending/core/api/home.ts";
import { memo, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../runtime/contexts.ts";
import { Section } from "../../ui/layout.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { LiveCodeNotice } from "../credit-line/live-code-notice.tsx";
import { AccountCard } from "./account-card.tsx";
import { InProgress } from "./in-progress.tsx";
import { KycPrompt } from "./kyc-prompt.tsx";
import { MoneyOwed } from "./money-owed.tsx";
import { NextPayment } from "./next-payment.tsx";
import { NotificationBell } from "./notification-bell.tsx";
import { Offers } from "./offers.tsx";
import { prefetchDetails } from "./prefetch-details.ts";
import { useHome } from "./queries.ts";
import { RaffleBanner } from "./raffle-banner.tsx";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHome();
  return (
    <Screen
      title={t("common.tabs.Home")}
      headerAction={<NotificationBell unreadCount={query.data?.unreadCount ?? 0} />}
    >
      <Loaded query={query}>{(home) => <HomeBody home={home} />}</Loaded>
    </Screen>
  );
}

/** Memoized, because most refetches return the same `home`. */
const HomeBody = memo(function HomeBody({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  useEffect(() => {
    prefetchDetails(session, home);
  }, [session, home]);
  return (
    <ScreenBody>
      <LiveCodeNotice />
      <NextPayment home={home} />
      <KycPrompt status={home.kycStatus} />
      {home.owedToYou > 0 && <MoneyOwed home={home} />}
      <InProgress home={home} />
      {home.accounts.length > 0 && (
        <Section title={t("home.accounts.title")}>
          {home.accounts.map((account) => (
            <AccountCard key={account.id} account={account} />
          ))}
        </Section>
      )}
      <Offers home={home} />
      {home.raffle && <RaffleBanner raffle={home.raffle} />}
    </ScreenBody>
  );
});
