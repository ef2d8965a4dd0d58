import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { ILLUSTRATION_COLORS } from "../tokens.ts";
import { Canvas, type IllustrationProps, PesoCoin, Sparkle } from "./canvas.tsx";

const { ink, indigo, periwinkle, paper, mango, amber, coral, leaf } = ILLUSTRATION_COLORS;

/** A refrigerator with a price tag, and an electric fan. */
export function ProductLoanIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="actionTint">
      <Path d="M43 100v5h7v-5M72 100v5h7v-5" fill={indigo} />
      <Rect x={37} y={16} width={48} height={85} rx={8} fill={paper} />
      <Path d="M37 47V24a8 8 0 0 1 8-8h32a8 8 0 0 1 8 8v23Z" fill={periwinkle} />
      <Path d="M45 29v10M45 55v15" strokeWidth={3} />
      <Circle cx={73} cy={59} r={3} fill={coral} strokeWidth={1.5} />
      <G transform="rotate(28 32 78)">
        <Path d="m32 63 9 8v20a2 2 0 0 1-2 2H25a2 2 0 0 1-2-2V71Z" fill={mango} />
        <Path d="m36 77-8 11M28 78v1M36 86v1" />
      </G>
      <Path d="M45 60q-7 1-8 9" strokeWidth={1.5} />
      <Rect x={110} y={72} width={6} height={27} fill={paper} />
      <Path d="M97 105q0-9 16-9t16 9Z" fill={indigo} />
      <Circle cx={113} cy={57} r={21} fill={paper} />
      {[0, 120, 240].map((angle) => (
        <Path
          key={angle}
          d="M113 57c-11-7-7-17 2-16 8 1 7 11-2 16Z"
          transform={`rotate(${angle} 113 57)`}
          fill={coral}
          strokeWidth={1.5}
        />
      ))}
      <Circle cx={113} cy={57} r={4} fill={mango} />
      <Sparkle x={103} y={22} />
      <Sparkle x={24} y={44} scale={0.7} color={indigo} />
    </Canvas>
  );
}

/** A woven market bag of groceries, a card and a cashback coin. */
export function CreditLineIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="rewardTint">
      <Path d="M48 50C34 40 34 24 38 19c12 4 19 16 17 31Z" fill={leaf} />
      <Path d="m43 31 7 18" strokeWidth={1.5} />
      <Rect x={66} y={22} width={18} height={34} rx={3} transform="rotate(12 75 39)" fill={paper} />
      <Circle cx={61} cy={44} r={9} fill={coral} />
      <Path d="M28 48h66l-6 51a5 5 0 0 1-5 4H39a5 5 0 0 1-5-4Z" fill={mango} />
      <Path d="m37 66 8 8 8-8 8 8 8-8M38 78l7 7 8-8 8 8 8-8M39 90l6 6 8-8 8 8 8-8" stroke={amber} />
      <Path d="M48 55c0 14 26 14 26 0" strokeWidth={2.5} />
      <G transform="rotate(-10 102 82)">
        <Rect x={70} y={61} width={64} height={42} rx={6} fill={indigo} />
        <Rect x={78} y={71} width={13} height={10} rx={2} fill={mango} strokeWidth={1.5} />
        <Path d="M79 93h9m5 0h9m5 0h9M120 71q3 4 0 8m4-10q5 6 0 12" stroke={paper} />
      </G>
      <PesoCoin x={116} y={36} scale={1.1} />
      <Sparkle x={138} y={47} scale={0.7} />
      <Sparkle x={97} y={19} scale={0.7} color={indigo} />
    </Canvas>
  );
}

/** A scooter. */
export function MotorcycleIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="cautionTint">
      <Path d="M16 52h14M20 42h18" stroke={amber} />
      {[48, 118].map((centerX) => (
        <G key={centerX}>
          <Circle cx={centerX} cy={90} r={15} fill={indigo} />
          <Circle cx={centerX} cy={90} r={7} fill={paper} />
        </G>
      ))}
      <Path d="m98 31-4-10" stroke={indigo} />
      <Circle cx={93} cy={18} r={4} fill={paper} />
      <Path d="M68 82h18c12-2 16-16 12-42h11l9 34-16 17H68Z" fill={paper} />
      <Path d="M25 86c0-16 10-26 26-26h22c-2 12 0 20 6 26Z" fill={coral} />
      <Path d="M38 73h16M36 79h20" stroke={paper} />
      <Path d="M37 55q0-6 7-6l29 3q6 1 5 8H42q-5 0-5-5Z" fill={indigo} />
      <Path d="M100 88c0-20 30-23 37-5Z" fill={coral} />
      <Rect x={84} y={32} width={16} height={6} rx={3} fill={indigo} />
      <Rect x={95} y={29} width={18} height={13} rx={6} fill={coral} />
      <Path d="M112 29a7 7 0 0 1 0 13Z" fill={mango} />
      <Path d="m123 30 7-3m-6 9h9m-10 6 7 3" stroke={amber} />
    </Canvas>
  );
}

/** A piggy bank beside a seedling. */
export function DepositIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="positiveTint">
      <Path d="M127 91V66" stroke={leaf} strokeWidth={3} />
      <Path
        d="M127 68c-2-12 5-19 15-19 1 11-5 18-15 19ZM127 78c0-10-5-15-14-15 0 9 5 15 14 15Z"
        fill={leaf}
      />
      <Rect x={114} y={97} width={26} height={7} rx={3} fill={mango} />
      <Rect x={116} y={90} width={26} height={7} rx={3} fill={mango} />
      <Path d="M48 90v12q0 2 2 2h8q2 0 2-2V90M79 90v12q0 2 2 2h8q2 0 2-2V90" fill={indigo} />
      <Ellipse cx={69} cy={70} rx={37} ry={28} fill={periwinkle} />
      <Path d="M45 53q-4-8-1-15 11 0 16 9" fill={indigo} />
      <Rect x={23} y={63} width={15} height={18} rx={6} fill={coral} />
      <Path d="M28 70v4m5-4v4" strokeWidth={1.5} />
      <Circle cx={48} cy={64} r={1.5} fill={ink} />
      <Path d="M44 80q5 3 9-1" />
      <Path d="M67 50q8-1 15 2" strokeWidth={3} />
      <Path d="M94 62q4 6 3 13" stroke={paper} strokeWidth={3} />
      <PesoCoin x={77} y={25} />
      <Sparkle x={103} y={28} />
      <Sparkle x={57} y={20} scale={0.6} />
    </Canvas>
  );
}

/** A gift, a ticket and confetti. */
export function RaffleIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="rewardTint">
      <Path d="M70 44C52 46 44 36 49 29c6-7 18 2 21 15ZM70 44c18 2 26-8 21-15-6-7-18 2-21 15Z" fill={mango} />
      <Rect x={42} y={56} width={56} height={47} rx={4} fill={indigo} />
      <Rect x={37} y={44} width={66} height={16} rx={4} fill={periwinkle} />
      <Path d="M64 44h12v59H64ZM64 60h12" fill={mango} />
      <G transform="rotate(-16 110 87)">
        <Path d="M84 73h52v9a5 5 0 0 0 0 10v9H84v-9a5 5 0 0 0 0-10Z" fill={paper} />
        <Path d="M122 77v21" strokeDasharray="2 4" strokeWidth={1.5} />
        <Path
          d="m105 79 2.5 5.5 6 .5-4.5 4 1.5 6-5.5-3-5.5 3 1.5-6-4.5-4 6-.5Z"
          fill={coral}
          strokeWidth={1.5}
        />
      </G>
      <PesoCoin x={122} y={42} scale={0.9} />
      <Path d="m26 56-4-4M108 21l3-5" stroke={coral} strokeWidth={3} />
      <Path d="m28 82-5 2M70 19v-5" stroke={leaf} strokeWidth={3} />
      <Sparkle x={33} y={34} />
    </Canvas>
  );
}
