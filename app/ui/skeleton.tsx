import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Stack } from "./layout.tsx";
import { useTheme } from "./theme.tsx";
import { RADIUS } from "./tokens.ts";

/** A response that arrives sooner shows no skeleton, and so no flash. */
const SKELETON_DELAY_MS = 200;

const BLOCK_HEIGHTS = {
  detail: [180, 96, 96],
  list: [56, 56, 56, 56, 56],
  section: [96],
};

export type SkeletonShape = keyof typeof BLOCK_HEIGHTS;

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={{ opacity: isVisible ? 1 : 0 }}
    >
      {BLOCK_HEIGHTS[shape].map((height, index) => (
        <View key={index} style={{ height, borderRadius: RADIUS.card, backgroundColor: colors.sunken }} />
      ))}
    </Stack>
  );
}
