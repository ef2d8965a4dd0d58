import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, type ReactNode, useState } from "react";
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
  const { colors, isDark, isMotionReduced } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme: Theme = {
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
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={{ routes: initialRouteNames.map((name) => ({ name })) }}
      onReady={() => setIsReady(true)}
    >
      {/* `Screen` draws the header, because the native one truncates its title at large text. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      >
        {Object.entries(screens).map(([name, component]) => (
          // `Screens` has checked each component against its route, which `Object.entries` cannot express.
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
