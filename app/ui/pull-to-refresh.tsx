import { createContext, type ReactElement, use, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useIsOnline } from "../api/use-is-online.ts";
import { useTheme } from "./theme.tsx";

/** The `refetch` of the query that the enclosing `Loaded` shows. */
export const RefetchContext = createContext<(() => Promise<unknown>) | null>(null);

export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const refetch = use(RefetchContext);
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;
  return (
    <RefreshControl
      // An offline refetch stays paused until the connection returns, and the spinner must not wait for it.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void refetch().finally(() => setIsRefreshing(false));
      }}
      colors={[colors.action]}
      tintColor={colors.action}
      progressBackgroundColor={colors.surface}
    />
  );
}
