import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { ILLUSTRATION_COLORS } from "../tokens.ts";
import { Canvas, type IllustrationProps, Sparkle } from "./canvas.tsx";
import { PalmTree } from "./palm-tree.tsx";

const { indigo, periwinkle, paper, mango, amber, coral } = ILLUSTRATION_COLORS;

/** An ID card and a camera. */
export function IdentityIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="actionTint">
      <G transform="rotate(-7 70 54)">
        <Rect x={26} y={25} width={88} height={58} rx={7} fill={paper} />
        <Rect x={35} y={36} width={30} height={36} rx={4} fill={periwinkle} />
        <Path d="M39 72c0-15 22-15 22 0Z" fill={coral} />
        <Circle cx={50} cy={51} r={7} fill={amber} />
        <Path d="M75 41h29M75 52h20" stroke={periwinkle} strokeWidth={4} />
      </G>
      <Path d="m97 70 4-8h16l4 8Z" fill={periwinkle} />
      <Rect x={83} y={69} width={52} height={35} rx={7} fill={indigo} />
      <Circle cx={109} cy={86} r={11} fill={paper} />
      <Circle cx={109} cy={86} r={5} fill={mango} />
      <Sparkle x={131} y={48} scale={1.3} />
    </Canvas>
  );
}

/** A map pin on an island. */
export function LocationIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="actionTint">
      <PalmTree transform="translate(108 92) scale(0.7)" />
      <Path d="M28 98q52-28 104 0Z" fill={mango} />
      <Path d="M66 88C54 72 44 60 44 46a22 22 0 0 1 44 0c0 14-10 26-22 42Z" fill={coral} />
      <Circle cx={66} cy={46} r={9} fill={paper} />
      <Path d="M50 106q5 4 10 0 5 4 10 0m16 0q5 4 10 0 5 4 10 0" stroke={indigo} />
    </Canvas>
  );
}

/** A phone that downloads an update. */
export function UpdateIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="actionTint">
      <Rect x={54} y={14} width={52} height={92} rx={10} fill={indigo} />
      <Rect x={60} y={22} width={40} height={74} rx={5} fill={paper} />
      <Circle cx={80} cy={52} r={14} fill={mango} />
      <Path d="M80 45v14m-6-6 6 6 6-6" strokeWidth={2.5} />
      <Path d="M69 80h22" stroke={periwinkle} strokeWidth={4} />
      <Sparkle x={123} y={40} scale={1.3} />
      <Sparkle x={37} y={74} color={coral} />
    </Canvas>
  );
}

/** A phone and a padlock. */
export function LockedPhoneIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="actionTint">
      <G transform="rotate(-8 68 58)">
        <Rect x={42} y={14} width={50} height={88} rx={10} fill={indigo} />
        <Rect x={48} y={22} width={38} height={70} rx={5} fill={paper} />
        <Circle cx={67} cy={44} r={9} fill={coral} />
        <Path d="M57 64h20M57 74h12" stroke={periwinkle} strokeWidth={4} />
      </G>
      <Path d="M94 70v-9a11 11 0 0 1 22 0v9" strokeWidth={4} stroke={indigo} />
      <Rect x={85} y={69} width={40} height={33} rx={7} fill={mango} />
      <Path d="M105 81v9" strokeWidth={4} />
      <Sparkle x={124} y={34} scale={1.3} />
    </Canvas>
  );
}
