import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` when it appears and whenever it changes, unless its screen is covered. */
export function useAnnouncement(message: string | undefined): void {
  // Undefined on the crash and update screens, which are outside the navigator.
  const navigation = use(NavigationContext);
  useEffect(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (message && isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
