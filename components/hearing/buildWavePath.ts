interface Wave {
  width: number;
  height: number;
  /** The wave's value from -1 to 1, at a position from 0 to 1. */
  getValue(position: number): number;
}

const POINTS_PER_UNIT = 2;

/** SVG path data for a waveform. */
export function buildWavePath({ width, height, getValue }: Wave): string {
  const intervalCount = width * POINTS_PER_UNIT;
  const points = Array.from({ length: intervalCount + 1 }, (_, index) => {
    const position = index / intervalCount;
    const y = (height / 2) * (1 - getValue(position));
    return `${(position * width).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}
