import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AccountScreen } from "../features/account/account-screen.tsx";
import { ActivityScreen } from "../features/activity/activity-screen.tsx";
import { HomeScreen } from "../features/home/home-screen.tsx";
import { ProductsScreen } from "../features/products/products-screen.tsx";
import { Icon } from "../ui/icon.tsx";
import { Text } from "../ui/text.tsx";
import { useTheme } from "../ui/theme.tsx";
import { RADIUS } from "../ui/tokens.ts";
import type { TabParams } from "./params.ts";

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;

const TABS: { name: keyof TabParams; component: ComponentType; icon: LucideIcon }[] = [
  { name: "Home", component: HomeScreen, icon: House },
  { name: "Products", component: ProductsScreen, icon: LayoutGrid },
  { name: "Activity", component: ActivityScreen, icon: ReceiptText },
  { name: "Account", component: AccountScreen, icon: CircleUserRound },
];

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabel: ({ focused, children }) => (
          <Text variant="tab" color={focused ? "action" : "textMuted"} numberOfLines={1}>
            {children}
          </Text>
        ),
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

function TabIcon({ icon, isFocused }: { icon: LucideIcon; isFocused: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.indicator, isFocused && { backgroundColor: colors.actionTint }]}>
      <Icon icon={icon} color={isFocused ? "action" : "textMuted"} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 56,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
});
