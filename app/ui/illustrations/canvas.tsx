import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useTheme } from "../theme.tsx";
import { type ColorName, ILLUSTRATION_COLORS } from "../tokens.ts";

const { ink, mango, amber } = ILLUSTRATION_COLORS;

export interface IllustrationProps {
  /** In dp. The width is 4/3 of it. */
  height?: number;
}

export type Illustration = ComponentType<IllustrationProps>;

interface CanvasProps extends IllustrationProps {
  backdrop: ColorName;
  children: ReactNode;
}

/** A decorative drawing on a 160 × 120 grid, over a tinted backdrop. */
export function Canvas({ height = 144, backdrop, children }: CanvasProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ alignSelf: "center" }}>
      <Svg width={(height * 4) / 3} height={height} viewBox="0 0 160 120">
        <Path
          d="M78 5c34-3 68 14 72 48 4 36-22 62-66 63C42 117 12 100 10 66 8 34 42 8 78 5Z"
          fill={colors[backdrop]}
        />
        <Outlined>{children}</Outlined>
      </Svg>
    </View>
  );
}

/** Gives its shapes the outline that all illustrations share. */
export function Outlined({ children }: { children: ReactNode }): ReactNode {
  return (
    <G fill="none" stroke={ink} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
      {children}
    </G>
  );
}

interface Placement {
  x: number;
  y: number;
  scale?: number;
}

export function PesoCoin({ x, y, scale = 1 }: Placement): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} strokeWidth={2 / scale}>
      <Circle r={12} fill={mango} />
      <Path d="M-3 6.5V-6h3.5a4 4 0 0 1 0 8H-3M-6-3.2H6.5M-6-.8H6.5" strokeWidth={1.3} />
    </G>
  );
}

export function Sparkle({ x, y, scale = 1, color = amber }: Placement & { color?: string }): ReactNode {
  return (
    <Path
      d="M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={color}
      stroke="none"
    />
  );
}
