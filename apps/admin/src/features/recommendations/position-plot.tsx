import type { AdminRecommendationDetail } from '@halal/contracts/admin-recommendations';
import { toRadians } from '@halal/domain/distance';
import type { ReactNode } from 'react';

const RING_RADII_METERS = [100, 200, 300];
const MARKER_RADIUS = 20;

/** Draws the nearby listings around the recommended position, north up. One SVG unit is one meter. */
export function PositionPlot({ recommendation }: { recommendation: AdminRecommendationDetail }): ReactNode {
  const markers = recommendation.nearbyBusinesses.map(({ id, lat, lng, distanceMeters, isSimilar }, index) => {
    const eastward = Math.sin(toRadians(lng - recommendation.lng)) * Math.cos(toRadians(lat));
    const bearing = Math.atan2(eastward, toRadians(lat - recommendation.lat));
    return {
      id,
      isSimilar,
      number: index + 1,
      x: distanceMeters * Math.sin(bearing),
      y: -distanceMeters * Math.cos(bearing),
    };
  });

  return (
    <svg
      role="img"
      aria-label="Listings within 300 m of the recommended position"
      viewBox="-340 -340 680 680"
      width="100%"
      height={330}
      display="block"
      fontSize={22}
      textAnchor="middle"
      dominantBaseline="central"
    >
      {RING_RADII_METERS.map((radius) => (
        <circle
          key={radius}
          r={radius}
          fill="var(--color-brand)"
          fillOpacity={0.05}
          stroke="var(--color-border)"
          strokeWidth={2}
        />
      ))}
      <text y={-320} fill="var(--color-neutral)" fontWeight={700}>
        N
      </text>
      <circle r={30} fill="var(--color-brand)" fillOpacity={0.3} />
      <circle r={11} fill="var(--color-brand)" stroke="var(--color-surface)" strokeWidth={4} />
      {markers.toReversed().map(({ id, x, y, number, isSimilar }) => (
        <g key={id} transform={`translate(${x} ${y})`}>
          <circle
            r={MARKER_RADIUS}
            fill={isSimilar ? 'var(--color-accent)' : 'var(--color-neutral)'}
            stroke="var(--color-surface)"
            strokeWidth={3}
          />
          <text fill="var(--color-on-fill)" fontWeight={700}>
            {number}
          </text>
        </g>
      ))}
    </svg>
  );
}
