import type { ScreensFor } from '../shell/navigation';
import { GoalsScreen } from './GoalsScreen';
import type { GoalRoutes } from './routes';

export const goalScreens: ScreensFor<GoalRoutes> = {
  Goals: { title: 'Goals', component: GoalsScreen },
  GoalForm: { title: 'Goal', component: GoalsScreen },
};
