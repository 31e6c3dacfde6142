import { memo, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { BANDS, type Band } from '@/lib/hearing/bands';
import { buildWavePath } from './buildWavePath';

const SIZE = SIZES.iconTile;
const PADDING = 6;

/** A wave with one more cycle for each higher band. */
export const BandIcon = memo(function BandIcon({ band }: { band: Band }): ReactNode {
  const { foreground, background } = useTheme().colors.tones.sound;
  const cycleCount = BANDS.indexOf(band) + 1;
  const path = buildWavePath({
    width: SIZE - 2 * PADDING,
    height: SIZE,
    getValue: (position) => 0.33 * Math.sin(2 * Math.PI * cycleCount * position),
  });
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={10} fill={background} />
      <Path
        d={path}
        transform={`translate(${PADDING} 0)`}
        stroke={foreground}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
});
