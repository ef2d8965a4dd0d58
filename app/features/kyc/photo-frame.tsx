import type { PhotoKind } from "@lending/core/api/kyc.ts";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Stack } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { RADIUS } from "../../ui/tokens.ts";
import { useAnnouncement } from "../../ui/use-announcement.ts";

const FRAME_WIDTH = 100;
const FRAME_HEIGHT = 80;

/** A card with the proportions of ISO/IEC 7810 ID-1, and an oval for a face. */
const GUIDE_PATHS: Record<PhotoKind, string> = {
  id: "M11 13h78a4 4 0 0 1 4 4v46a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4V17a4 4 0 0 1 4-4z",
  selfie: "M50 5a27 35 0 0 1 0 70a27 35 0 0 1 0-70z",
};

/** The box that the viewfinder, and then the photo, fills. */
export function PhotoFrame({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(caption);
  return (
    <Stack gap="lg">
      {/* Above the box, so that at large text the viewfinder and its button still fit on screen together. */}
      <Text>{caption}</Text>
      <View style={[styles.frame, { backgroundColor: colors.sunken }]}>{children}</View>
    </Stack>
  );
}

/** Dims the viewfinder around the shape that the subject should fill. */
export function FramingGuide({ kind }: { kind: PhotoKind }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME_WIDTH} ${FRAME_HEIGHT}`}>
        <Path
          d={`M0 0H${FRAME_WIDTH}V${FRAME_HEIGHT}H0z${GUIDE_PATHS[kind]}`}
          fill={colors.scrim}
          fillRule="evenodd"
        />
        <Path d={GUIDE_PATHS[kind]} fill="none" stroke={colors.onHero} strokeWidth={0.8} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: FRAME_WIDTH / FRAME_HEIGHT, borderRadius: RADIUS.card, overflow: "hidden" },
  // Taps must reach the viewfinder, which focuses on them.
  guide: { pointerEvents: "none" },
});
