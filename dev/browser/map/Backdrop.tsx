import { useId } from 'react';
import { getScreenOffset, WORLD_CAMERA, type Camera } from '../../../src/utils/mapCamera';

const COLORS = { land: '#E9EEE8', minorLine: '#F4F7F3', majorLine: '#FFFFFF', cross: '#B4C0B6' };
const CELL_SIZE = 128;

/** A survey grid fixed to the ground, so that panning and zooming are visible without tiles. */
export function Backdrop({ camera }: { camera: Camera }) {
  const patternId = useId();
  const cell = CELL_SIZE * 2 ** (camera.zoom % 1);
  const half = cell / 2;
  const origin = getScreenOffset(camera, WORLD_CAMERA.center);
  const drawLines = (offset: number) => `M${offset} 0V${cell}M0 ${offset}H${cell}`;
  return (
    <svg aria-hidden width="100%" height="100%" style={styles.canvas}>
      <svg x="50%" y="50%" overflow="visible">
        <pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          x={(origin.x % cell) - half}
          y={(origin.y % cell) - half}
          width={cell}
          height={cell}
        >
          <path
            d={[0, 0.25, 0.75, 1].map(fraction => drawLines(cell * fraction)).join('')}
            stroke={COLORS.minorLine}
            strokeWidth={1.5}
          />
          <path d={drawLines(half)} stroke={COLORS.majorLine} strokeWidth={3} />
          <path d={`M${half - 5} ${half}h10M${half} ${half - 5}v10`} stroke={COLORS.cross} />
        </pattern>
        <rect x="-50%" y="-50%" width="100%" height="100%" fill={`url(#${patternId})`} />
      </svg>
    </svg>
  );
}

const styles = { canvas: { position: 'absolute', inset: 0, background: COLORS.land } } as const;
