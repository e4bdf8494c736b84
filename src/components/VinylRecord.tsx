import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { fixedColors } from '@/theme';

const { ink, white } = fixedColors;
const { amber, lilac } = fixedColors.pastels;

const GROOVE_RADII = [29, 35, 41, 47, 53];
const REFLECTION_PATH = 'M0 0L20 -56A60 60 0 0 1 46 -38ZM0 0L-20 56A60 60 0 0 1 -46 38Z';
const NOTE_STEMS_PATH = 'M-3 8V-8L9 -11V5';

/** For use inside an `Svg`. It is centered on the origin, with a radius of 62. */
export function VinylRecordShape(): ReactNode {
  return (
    <G>
      <Circle r={61} fill={ink} stroke={lilac} strokeWidth={2} />
      {GROOVE_RADII.map((radius) => (
        <Circle key={radius} r={radius} fill="none" stroke={lilac} strokeOpacity={0.22} />
      ))}
      <Path d={REFLECTION_PATH} fill={white} opacity={0.13} />
      <Circle r={22} fill={amber} />
      <Path d={NOTE_STEMS_PATH} fill="none" stroke={ink} strokeWidth={2.6} strokeLinejoin="round" />
      <Circle cx={-6} cy={8} r={4.2} fill={ink} />
      <Circle cx={6} cy={5} r={4.2} fill={ink} />
    </G>
  );
}

export function VinylRecord({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-62 -62 124 124">
      <VinylRecordShape />
    </Svg>
  );
}
