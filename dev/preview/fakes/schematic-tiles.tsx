import { useIsDark } from '@halal/mobile/src/ui/theme.ts';
import { useId, type ReactNode } from 'react';
import { projectPosition, type Camera, type Size } from './map-projection.ts';

const TILE_SIZE = 900;
const STREET_OFFSETS = [40, 115, 205, 265, 350, 430, 520, 585, 670, 760, 830];
const LIGHT_COLORS = { land: '#EEEBE1', street: '#FFFFFF', park: '#D2E4C4', water: '#BFDCE8' };
const DARK_COLORS = { land: '#0F1614', street: '#1F2925', park: '#1B3324', water: '#16303C' };

/** Invented streets, parks and a river that move with `camera`. They show no real geography. */
export function SchematicTiles({ camera, size }: { camera: Camera; size: Size }): ReactNode {
  const colors = useIsDark() ? DARK_COLORS : LIGHT_COLORS;
  const patternId = useId();
  const anchor = projectPosition(camera, { lat: Math.round(camera.lat), lng: Math.round(camera.lng) });
  // The pattern restarts at each power of two, so streets keep a readable size at every zoom.
  const patternScale = 0.7 * 2 ** (Math.log2(camera.scale) % 1);

  return (
    <svg width={size.width} height={size.height} style={{ position: 'absolute' }} aria-hidden>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${anchor.x} ${anchor.y}) rotate(-14) scale(${patternScale})`}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.land} />
        {STREET_OFFSETS.map((offset, index) => (
          <path
            key={offset}
            d={`M${offset} 0V${TILE_SIZE}M0 ${TILE_SIZE - offset}H${TILE_SIZE}`}
            stroke={colors.street}
            strokeWidth={index % 4 === 2 ? 8 : 3}
          />
        ))}
        <rect x={212} y={146} width={131} height={78} rx={14} fill={colors.park} />
        <rect x={592} y={322} width={161} height={141} rx={18} fill={colors.park} />
        <path
          d="M-225 640Q-112 720 0 640T225 640 450 640 675 640 900 640 1125 640"
          fill="none"
          stroke={colors.water}
          strokeWidth={36}
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
