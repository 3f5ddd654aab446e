import { metresPerDegree, type Place } from '@health/domain/activities/route/geometry';

const CENTRE = { lat: 51.44, lon: -0.27 };
const CORNERS = 720;

/** An invented circuit of this length. Gives the place that lies some distance along it. */
export function parkLoop(lengthM: number, shape = 0): (distanceM: number) => Place {
  // Equal steps with a heading that swings evenly about a full turn, which always closes the loop.
  const stepM = lengthM / CORNERS;
  const { north, east } = metresPerDegree(CENTRE.lat);
  let place = CENTRE;
  const corners = Array.from({ length: CORNERS }, (_, i) => {
    const turn = (2 * Math.PI * i) / CORNERS;
    const heading = turn + shape + 0.7 * Math.sin(2 * turn + shape) + 0.6 * Math.sin(6 * turn + 3 * shape);
    place = {
      lat: place.lat + (stepM * Math.cos(heading)) / north,
      lon: place.lon + (stepM * Math.sin(heading)) / east,
    };
    return place;
  });
  return (distanceM) => {
    const index = Math.floor(distanceM / stepM);
    const share = distanceM / stepM - index;
    const [from = CENTRE, to = CENTRE] = [corners[index % CORNERS], corners[(index + 1) % CORNERS]];
    return { lat: from.lat + share * (to.lat - from.lat), lon: from.lon + share * (to.lon - from.lon) };
  };
}

/** The distance covered in this time at a pace that rises and falls by a tenth. */
export const unevenDistanceM = (seconds: number, meanMps: number): number =>
  meanMps * (seconds + 9 * Math.sin(seconds / 90));
