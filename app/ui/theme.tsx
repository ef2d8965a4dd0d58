import { createContext, type ReactNode, use, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import {
  type Colors,
  DARK_COLORS,
  getHeroColors,
  LIGHT_COLORS,
  STACKED_FONT_SCALE,
  UNPINNED_FONT_SCALE,
} from "./tokens.ts";

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The text size chosen in the system settings: 1 by default, 2 at 200%. */
  fontScale: number;
  /** Text is so large that side-by-side content must stack. */
  isStacked: boolean;
  /** Text is so large that the title and the footer must scroll with the content. */
  isUnpinned: boolean;
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error("useTheme requires a ThemeProvider ancestor");
  return theme;
}

export function ThemeProvider({
  fontScale,
  children,
}: {
  fontScale: number;
  children: ReactNode;
}): ReactNode {
  const isDark = useColorScheme() === "dark";
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      fontScale,
      isStacked: fontScale >= STACKED_FONT_SCALE,
      isUnpinned: fontScale >= UNPINNED_FONT_SCALE,
      isMotionReduced,
    }),
    [isDark, fontScale, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives its children the colours of the hero card, or the page's own again. */
export function ColorScope({ scope, children }: { scope: "hero" | "page"; children: ReactNode }): ReactNode {
  const theme = useTheme();
  const scopedTheme = useMemo(() => {
    const pageColors = theme.isDark ? DARK_COLORS : LIGHT_COLORS;
    return { ...theme, colors: scope === "hero" ? getHeroColors(pageColors) : pageColors };
  }, [theme, scope]);
  return <ThemeContext value={scopedTheme}>{children}</ThemeContext>;
}

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}
