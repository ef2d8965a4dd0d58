import type { ReactNode } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { ILLUSTRATION_COLORS } from "../tokens.ts";
import { Canvas, type IllustrationProps, Sparkle } from "./canvas.tsx";
import { PalmTree } from "./palm-tree.tsx";

const { indigo, periwinkle, paper, mango, amber, coral, leaf } = ILLUSTRATION_COLORS;

/** A receipt with a check mark. */
export function SuccessIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="positiveTint">
      <Path
        d="M46 22q0-5 5-5h46q5 0 5 5v81l-7-5-7 5-7-5-7 5-7-5-7 5-7-5-7 5Z"
        transform="rotate(-6 74 60)"
        fill={paper}
      />
      <Path
        d="M57 33h22M57 45h34M57 56h28M57 67h18M57 83h14"
        transform="rotate(-6 74 60)"
        stroke={periwinkle}
        strokeWidth={4}
      />
      <Circle cx={105} cy={76} r={23} fill={leaf} />
      <Path d="m94 77 8 8 14-17" stroke={paper} strokeWidth={5} />
      <Sparkle x={120} y={35} scale={1.3} />
      <Sparkle x={135} y={52} scale={0.7} color={coral} />
      <Sparkle x={29} y={62} color={indigo} />
    </Canvas>
  );
}

/** An hourglass. */
export function PendingIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="actionTint">
      <Path d="M58 26c0 22 8 26 17 34-9 8-17 12-17 34h44c0-22-8-26-17-34 9-8 17-12 17-34Z" fill={paper} />
      <Path
        d="M66 40h28c-3 8-9 11-14 16-5-5-11-8-14-16ZM63 93q6-11 17-16 11 5 17 16Z"
        fill={mango}
        stroke="none"
      />
      <Path d="M80 61v13" stroke={amber} strokeDasharray="1 5" />
      <Rect x={51} y={17} width={58} height={9} rx={4} fill={indigo} />
      <Rect x={51} y={94} width={58} height={9} rx={4} fill={indigo} />
      <Sparkle x={122} y={46} scale={1.2} />
      <Sparkle x={37} y={72} scale={0.8} color={coral} />
    </Canvas>
  );
}

/** An empty hammock between two palms. */
export function EmptyIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="actionTint">
      <Circle cx={80} cy={52} r={11} fill={mango} stroke="none" />
      <PalmTree transform="translate(42 102) scale(-0.85 0.85)" />
      <PalmTree transform="translate(118 102) scale(0.85)" />
      <Path d="M41 68q39 48 78 0-39 22-78 0Z" fill={coral} />
      <Path d="M58 80q22 11 44 0" stroke={paper} />
      <Path d="M22 106q58-13 116 0Z" fill={mango} />
    </Canvas>
  );
}

/** A sleeping cloud. */
export function OfflineIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="actionTint">
      <Circle cx={52} cy={46} r={17} fill={mango} />
      <Path d="M48 92a18 18 0 0 1 2-36 26 26 0 0 1 51-2 19 19 0 1 1 9 38Z" fill={paper} />
      <Path d="M60 68q5 6 10 0M86 68q5 6 10 0M75 80h6" />
      <Path d="M56 78h3M97 78h3" stroke={coral} strokeWidth={4} />
      <Path d="M108 34h7l-7 8h7M121 22h10l-10 12h10" stroke={indigo} strokeWidth={2.5} />
    </Canvas>
  );
}

/** A traffic cone. */
export function ProblemIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="cautionTint">
      <Path d="M74 24q6-7 12 0l21 70H53Z" fill={coral} />
      <Path d="M68 44h24l4 13H64ZM60.5 69h39l4 13h-47Z" fill={paper} />
      <Rect x={42} y={93} width={76} height={10} rx={4} fill={indigo} />
      <Path d="m104 30 7-7m-3 18 10-2M55 32l-7-6" stroke={amber} strokeWidth={3} />
    </Canvas>
  );
}

/** A magnifying glass over a list. */
export function SearchIllustration(props: IllustrationProps): ReactNode {
  return (
    <Canvas {...props} backdrop="actionTint">
      <Rect x={36} y={20} width={60} height={78} rx={6} fill={paper} />
      <Path d="M47 35h30M47 48h20M47 61h14M47 74h18" stroke={periwinkle} strokeWidth={4} />
      <Rect x={109} y={74} width={10} height={30} rx={5} transform="rotate(-42 114 89)" fill={coral} />
      <Circle cx={92} cy={63} r={23} fill={mango} />
      <Circle cx={92} cy={63} r={16} fill={periwinkle} />
      <Path d="M83 61q1-6 7-7" stroke={paper} strokeWidth={3} />
      <Sparkle x={122} y={32} />
    </Canvas>
  );
}
