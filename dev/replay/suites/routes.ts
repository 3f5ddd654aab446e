import { measureRecordedRoute, type RecordedRoute } from '../../activities/measureRecordedRoute';

export const answer = (route: RecordedRoute): { distanceM: number } => ({
  distanceM: measureRecordedRoute(route),
});
