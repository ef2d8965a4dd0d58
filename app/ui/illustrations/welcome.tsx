import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "../theme.tsx";
import { ILLUSTRATION_COLORS, RADIUS } from "../tokens.ts";
import { Outlined, PesoCoin, Sparkle } from "./canvas.tsx";
import { PalmTree } from "./palm-tree.tsx";

const { ink, indigo, periwinkle, paper, mango, amber, coral, leaf } = ILLUSTRATION_COLORS;

const SUN_RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const AWNING_STRIPES = [coral, paper, coral, paper, coral, paper, coral];

/** A street with a sari-sari store and a jeepney, under a peso coin that rises as the sun. */
export function WelcomeIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.hero }]}>
      <Svg width="100%" height="100%" viewBox="0 0 328 164">
        {SUN_RAY_ANGLES.map((angle) => (
          <Path
            key={angle}
            d="M0-30v-9"
            transform={`translate(196 50) rotate(${angle})`}
            stroke={mango}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
        <Path d="M0 112q50-34 120-6t96-6q34-16 54-48h10q18 32 48 44v68H0Z" fill={colors.heroTint} />
        <Path d="M0 142h328v22H0Z" fill={indigo} />
        <Outlined>
          <PesoCoin x={196} y={50} scale={1.9} />
          <PalmTree transform="translate(30 143) scale(1.1)" />
          <Store />
          <Jeepney />
          <Sparkle x={116} y={24} scale={0.8} color={periwinkle} />
          <Sparkle x={302} y={26} color={paper} />
          <Sparkle x={258} y={20} scale={0.5} color={periwinkle} />
        </Outlined>
      </Svg>
    </View>
  );
}

function Store(): ReactNode {
  return (
    <G transform="translate(54 58)">
      <Rect x={6} y={20} width={86} height={65} fill={paper} />
      <Rect x={20} y={2} width={58} height={16} rx={3} fill={mango} />
      <Path d="M30 10h15m8 0h15" />
      <Rect x={14} y={34} width={46} height={32} fill={ink} />
      <Rect x={18} y={52} width={11} height={14} rx={3} fill={mango} />
      <Rect x={31} y={48} width={11} height={18} rx={3} fill={leaf} />
      <Rect x={44} y={52} width={11} height={14} rx={3} fill={coral} />
      <Rect x={10} y={65} width={54} height={6} rx={2} fill={amber} />
      <Path d="M69 85V46h16v39Z" fill={periwinkle} />
      <Path d="M73 66v3" />
      {AWNING_STRIPES.map((color, index) => (
        <Path key={index} d={`M${index * 14} 18h14v15a7 7 0 0 1-14 0Z`} fill={color} />
      ))}
    </G>
  );
}

function Jeepney(): ReactNode {
  return (
    <G transform="translate(176 96)">
      <Path d="M4 6h82l7 18h27q6 0 6 6v16H4Z" fill={paper} />
      <Path d="M4 30h122v8H4Z" fill={coral} />
      <Path d="M11 11h16v13H11ZM32 11h16v13H32ZM53 11h14v13H53ZM73 11h9l5 13H73Z" fill={periwinkle} />
      <Rect y={0} width={96} height={7} rx={3.5} fill={mango} />
      <Rect y={42} width={132} height={6} rx={3} fill={periwinkle} />
      <Circle cx={125} cy={30} r={4} fill={mango} />
      {[28, 104].map((centerX) => (
        <G key={centerX}>
          <Circle cx={centerX} cy={48} r={10} fill={ink} />
          <Circle cx={centerX} cy={48} r={5} fill={paper} />
        </G>
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, borderRadius: RADIUS.sheet, overflow: "hidden" },
});
