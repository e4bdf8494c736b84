import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { applyOpacity, useTheme } from '@/theme';

const BAR_WIDTH = 3.5;
const BAR_PITCH = 6;

interface WaveformProps {
  /** Each from 0 to 1. */
  peaks: number[];
  /** The played fraction, from 0 to 1. */
  progress: number;
  height: number;
}

/** One SVG line per bar, from the nearest peak. */
function buildBarPaths(peaks: number[], width: number, height: number): string[] {
  const barCount = Math.floor(width / BAR_PITCH);
  const pitch = (width - BAR_WIDTH) / (barCount - 1);
  return Array.from({ length: barCount }, (_, index) => {
    const peak = peaks[Math.floor(((index + 0.5) / barCount) * peaks.length)] ?? 0;
    const length = Math.max(peak * (height - BAR_WIDTH), 1);
    return `M${BAR_WIDTH / 2 + index * pitch} ${(height - length) / 2}v${length}`;
  });
}

export function Waveform({ peaks, progress, height }: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barPaths = useMemo(() => buildBarPaths(peaks, width, height), [peaks, width, height]);
  const playedBarCount = Math.round(progress * barPaths.length);

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={height} strokeWidth={BAR_WIDTH} strokeLinecap="round" aria-hidden>
        <Path d={barPaths.slice(0, playedBarCount).join('')} stroke={colors.accentFill} />
        <Path
          d={barPaths.slice(playedBarCount).join('')}
          stroke={applyOpacity(colors.textSecondary, 0.4)}
        />
      </Svg>
    </View>
  );
}
