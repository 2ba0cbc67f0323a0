import type { Point } from '@fluebook/contract';
import type { Region } from 'react-native-maps';

/** A few streets. The library's own fitting zooms a lone pin to one rooftop. */
const LEAST_SPAN_DEGREES = 0.005;
const ROOM_FOR_PINS = 1.5;

function span(degrees: number[]) {
  const least = degrees.reduce((a, b) => Math.min(a, b));
  const most = degrees.reduce((a, b) => Math.max(a, b));
  return {
    middle: (least + most) / 2,
    width: Math.max((most - least) * ROOM_FOR_PINS, LEAST_SPAN_DEGREES),
  };
}

export function regionAround(points: [Point, ...Point[]]): Region {
  const lat = span(points.map(point => point.lat));
  const lng = span(points.map(point => point.lng));
  return {
    latitude: lat.middle,
    longitude: lng.middle,
    latitudeDelta: lat.width,
    longitudeDelta: lng.width,
  };
}
