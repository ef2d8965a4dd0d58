import Landmark from "lucide-react-native/icons/landmark";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, G, Path } from "react-native-svg";
import { Icon } from "../../ui/icon.tsx";
import { useTheme } from "../../ui/theme.tsx";

const HEIGHT = 64;
const ROSETTE_ANGLES = [0, 20, 40, 60, 80, 100, 120, 140, 160];
const WAVE_AMPLITUDES = [-14, -7, 7, 14];
const WAVE_START_XS = [-134, 38];

/** A guilloche rosette between two bands, as on a banknote. */
export function CertificateSeal(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.seal}>
      <Svg width="100%" height={HEIGHT} viewBox="-140 -32 280 64" style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors.textMuted} strokeWidth={0.6}>
          {ROSETTE_ANGLES.map((angle) => (
            <Ellipse key={angle} rx={31} ry={19} transform={`rotate(${angle})`} />
          ))}
          {WAVE_START_XS.map((startX) => (
            <Path key={startX} d={buildBandPath(startX)} opacity={0.6} />
          ))}
        </G>
      </Svg>
      <Icon icon={Landmark} size={20} />
    </View>
  );
}

function buildBandPath(startX: number): string {
  return WAVE_AMPLITUDES.map((amplitude) => `M${startX} 0 q12 ${amplitude} 24 0 t24 0 t24 0 t24 0`).join(" ");
}

const styles = StyleSheet.create({
  seal: { height: HEIGHT, alignItems: "center", justifyContent: "center" },
});
