import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { useLiveUpdates } from "../api/use-live-updates.ts";
import { authScreens } from "../features/auth/routes.ts";
import { useNotificationSync } from "../features/notifications/use-notification-sync.ts";
import { useRaffleVisit } from "../features/raffle/use-raffle-visit.ts";
import { usePaymentReturn } from "../features/repayments/use-payment-return.ts";
import { useLanguageSync } from "../i18n/use-language.ts";
import { SessionContext, useRuntime } from "../runtime/contexts.ts";
import type { Session } from "../runtime/session.ts";
import { signedInScreens } from "./signed-in-screens.ts";
import { StackNavigator } from "./stack-navigator.tsx";
import { UpdateRequiredScreen } from "./update-required-screen.tsx";

export function RootNavigator(): ReactNode {
  const { sessions, requiredUpdate } = useRuntime();
  const { session } = useStore(sessions.store);
  const { minVersion } = useStore(requiredUpdate);
  if (minVersion) return <UpdateRequiredScreen minVersion={minVersion} />;
  return session ? <SignedInNavigator session={session} /> : <SignedOutNavigator />;
}

function SignedOutNavigator(): ReactNode {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <StackNavigator screens={authScreens} initialRouteNames={["Welcome"]} />
    </QueryClientProvider>
  );
}

function SignedInNavigator({ session }: { session: Session }): ReactNode {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <StackNavigator
          screens={signedInScreens}
          initialRouteNames={session.isNewUser ? ["Tabs", "Kyc"] : ["Tabs"]}
        >
          <SessionEffects />
        </StackNavigator>
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Work that runs for as long as a customer is signed in, whichever screen is shown. */
function SessionEffects(): ReactNode {
  useLiveUpdates();
  useLanguageSync();
  useNotificationSync();
  usePaymentReturn();
  useRaffleVisit();
  return null;
}
