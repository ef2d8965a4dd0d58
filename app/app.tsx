import { StatusBar } from "expo-status-bar";
import { type ReactNode, use } from "react";
import { I18nextProvider } from "react-i18next";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import type { Device } from "./device.ts";
import { CrashBoundary } from "./navigation/crash-boundary.tsx";
import { RootNavigator } from "./navigation/root-navigator.tsx";
import { RuntimeContext } from "./runtime/contexts.ts";
import { type Runtime, startRuntime } from "./runtime/start-runtime.ts";
import { ThemeProvider } from "./ui/theme.tsx";
import { ToastHost } from "./ui/toast.tsx";

interface AppProps {
  device: Device;
  apiUrl: string;
}

// Android remounts the root component when it recreates the activity, and the runtime must outlive that.
let runtimePromise: Promise<Runtime> | undefined;

function getRuntime({ device, apiUrl }: AppProps): Promise<Runtime> {
  runtimePromise ??= startRuntime(device, apiUrl);
  return runtimePromise;
}

export function App(props: AppProps): ReactNode {
  // Suspends the root, under the splash screen. React would show a Suspense fallback for at least 300 ms.
  const runtime = use(getRuntime(props));
  const { useFontScale } = runtime.device;
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <ThemeProvider fontScale={useFontScale()}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </ThemeProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
