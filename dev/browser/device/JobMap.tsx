import type { Point } from '@fluebook/contract';
import { useEffect, useId } from 'react';
import type { JobMapProps } from '../../../src/services/device';
import { usePalette } from '../../../src/theme';
import { simulator } from '../simulator';
import { fillParent } from './fillParent';

/** The pin, the position and the route to scale, on a plain grid in place of tiles. */
export function JobMap({
  label,
  destination,
  position,
  route = [],
}: JobMapProps) {
  const palette = usePalette();
  const grid = useId();
  useEffect(() => simulator.destination.set(destination), [destination]);

  const squeeze = Math.cos((destination.lat * Math.PI) / 180);
  const points = [destination, position ?? destination, ...route];
  const [lats, lngs] = [
    points.map(({ lat }) => lat),
    points.map(({ lng }) => lng * squeeze),
  ];
  const middle = (values: number[]) =>
    (Math.min(...values) + Math.max(...values)) / 2;
  const span = (values: number[]) => Math.max(...values) - Math.min(...values);
  const scale = 150 / Math.max(span(lats), span(lngs) / 1.8, 0.002);
  const place = ({ lat, lng }: Point) =>
    `${(lng * squeeze - middle(lngs)) * scale} ${
      (middle(lats) - lat) * scale + 16
    }`;

  return (
    <svg
      role="img"
      aria-label={label}
      viewBox="-180 -130 360 260"
      preserveAspectRatio={position ? 'xMidYMid' : 'xMidYMid slice'}
      style={fillParent}
    >
      <pattern id={grid} width="72" height="48" patternUnits="userSpaceOnUse">
        <rect width="70" height="46" fill={palette.tones.brand.tint} />
      </pattern>
      <rect
        x="-999"
        y="-999"
        width="1998"
        height="1998"
        fill={`url(#${grid})`}
      />
      <polyline
        points={route.map(place).join()}
        fill="none"
        stroke={palette.brand}
        strokeWidth="4"
      />
      <path
        transform={`translate(${place(destination)})`}
        d="M0 0c-8-11-13-17-13-24a13 13 0 0 1 26 0c0 7-5 13-13 24zm0-19a5 5 0 1 0-.1 0z"
        fill={palette.brand}
      />
      {position && (
        <circle
          transform={`translate(${place(position)})`}
          r="9"
          fill={palette.surface}
          stroke={palette.brand}
          strokeWidth="5"
        />
      )}
    </svg>
  );
}
