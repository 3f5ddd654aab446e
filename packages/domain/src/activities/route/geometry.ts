export interface Place {
  lat: number;
  lon: number;
}

/** The length of a degree on the WGS 84 ellipsoid. */
export function metresPerDegree(lat: number): { north: number; east: number } {
  const angle = (lat * Math.PI) / 180;
  return {
    north: 111_132.92 - 559.82 * Math.cos(2 * angle),
    east: 111_412.84 * Math.cos(angle) - 93.5 * Math.cos(3 * angle),
  };
}

/** For places near enough that the ground between them is flat. */
export function metresBetween(from: Place, to: Place): number {
  const { north, east } = metresPerDegree((from.lat + to.lat) / 2);
  return Math.hypot(north * (to.lat - from.lat), east * (to.lon - from.lon));
}
