import type { ScreensFor } from '../shell/navigation';
import { ActivityDetailScreen } from './ActivityDetailScreen';
import type { ActivityRoutes } from './routes';
import { WorkoutScreen } from './WorkoutScreen';

export const activityScreens: ScreensFor<ActivityRoutes> = {
  ActivityDetail: { title: 'Activity', getComponent: () => ActivityDetailScreen },
  Workout: { title: 'Activity', getComponent: () => WorkoutScreen },
};
