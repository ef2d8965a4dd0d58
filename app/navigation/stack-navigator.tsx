import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, memo, type ReactNode, useMemo, useState } from "react";
import { useTheme } from "../ui/theme.tsx";
import type { Screens, StackParams } from "./params.ts";

const Stack = createNativeStackNavigator();

interface StackNavigatorProps {
  screens: Partial<Screens<StackParams>>;
  /** From the bottom of the stack to its top. */
  initialRouteNames: (keyof StackParams)[];
  /** Components that render nothing and may navigate. They mount once the navigator is ready. */
  children?: ReactNode;
}

export function StackNavigator({ screens, initialRouteNames, children }: StackNavigatorProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.action,
        background: colors.canvas,
        card: colors.surface,
        text: colors.text,
        border: colors.hairline,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={{ routes: initialRouteNames.map((name) => ({ name })) }}
      onReady={() => setIsReady(true)}
    >
      <StackScreens screens={screens} />
      {isReady && children}
    </NavigationContainer>
  );
}

/** Memoized like `theme`, so that `isReady` does not render the navigators again before the first frame. */
const StackScreens = memo(function StackScreens({
  screens,
}: Pick<StackNavigatorProps, "screens">): ReactNode {
  const { isMotionReduced } = useTheme();
  // `Screen` draws the header, because the native one truncates its title at large text.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}>
      {Object.entries(screens).map(([name, component]) => (
        // `Screens` has checked each component against its route, which `Object.entries` cannot express.
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
});
