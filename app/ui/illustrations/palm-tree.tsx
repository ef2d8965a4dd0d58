import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";
import { ILLUSTRATION_COLORS } from "../tokens.ts";

const { amber, mango, leaf } = ILLUSTRATION_COLORS;

/** 100 units tall, with the foot of its trunk at the origin. */
export function PalmTree({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M-5 0Q-6-40 5-74l6 2Q2-38 5 0Z" fill={amber} />
      <Path d="M8-74c-16-6-30 4-32 20 9-9 20-14 32-20ZM8-74c16-5 29 5 30 21-8-10-18-15-30-21Z" fill={leaf} />
      <Path d="M8-74c-6-16-22-20-34-10 12 0 23 4 34 10ZM8-74c8-15 23-17 33-6-11-2-22 1-33 6Z" fill={leaf} />
      <Path d="M8-74c-7-10-4-22 5-27 2 9 0 18-5 27Z" fill={leaf} />
      <Circle cx={4} cy={-69} r={4} fill={mango} />
      <Circle cx={12} cy={-69} r={4} fill={mango} />
    </G>
  );
}
