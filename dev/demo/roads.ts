import { getDistance, getPathLength } from 'geolib';
import type { Point } from '@arriero/core/navigation/directions';

const road = (...towns: [number, number][]): Point[] => towns.map(([lat, lng]) => ({ lat, lng }));

/** The demo trips' motorways, town by town. */
// prettier-ignore
export const ROADS = {
  'Alzira → Lyon': road(
    [39.1511, -0.4347], [39.47, -0.5], [39.68, -0.28], [39.99, -0.08], [40.47, 0.42], [41.14, 1.22],
    [41.49, 2.03], [41.98, 2.78], [42.69, 2.85], [43.16, 2.98], [43.58, 3.87], [43.81, 4.36],
    [44.13, 4.79], [44.92, 4.88], [45.52, 4.87], [45.7333, 4.8357],
  ),
  'Getafe → Alzira': road(
    [40.2947, -3.6903], [40.31, -3.45], [40.01, -3.01], [39.62, -2.28], [39.49, -1.1],
    [39.47, -0.6], [39.28, -0.47], [39.1511, -0.4347],
  ),
  'Onda → Getafe': road(
    [39.9625, -0.2281], [39.68, -0.28], [39.47, -0.6], [39.49, -1.1], [39.62, -2.28],
    [40.01, -3.01], [40.31, -3.45], [40.3122, -3.7015],
  ),
  'Lorca → Girona': road(
    [37.6903, -1.6519], [38.02, -1.17], [38.4, -0.6], [38.99, -0.56], [39.47, -0.5], [39.99, -0.08],
    [40.47, 0.42], [41.14, 1.22], [41.49, 2.03], [41.9622, 2.7956],
  ),
  'Vigo → Porto': road([42.2285, -8.7414], [42.05, -8.65], [41.54, -8.47], [41.1725, -8.5817]),
};
export type RoadName = keyof typeof ROADS;

export const lengthOf = (name: RoadName): number => getPathLength(ROADS[name]);

/** Where a truck is after `metres` of the road. Past its end, at its end. */
export function pointAlong(name: RoadName, metres: number): Point {
  let left = metres;
  return ROADS[name].reduce((here, town) => {
    const leg = getDistance(here, town);
    const share = Math.min(1, left / leg);
    left -= leg * share;
    return {
      lat: here.lat + (town.lat - here.lat) * share,
      lng: here.lng + (town.lng - here.lng) * share,
    };
  });
}
