import { GuidanceScreen } from '../guidance/GuidanceScreen';
import type { ScreensFor } from '../shell/navigation';
import { GoalDetailScreen } from './GoalDetailScreen';
import { GoalFormScreen } from './GoalFormScreen';
import { GoalsScreen } from './GoalsScreen';
import type { GoalRoutes } from './routes';

export const goalScreens: ScreensFor<GoalRoutes> = {
  Goals: { title: 'Goals', component: GoalsScreen },
  GoalDetail: { title: 'Goal', component: GoalDetailScreen },
  GoalForm: { title: 'Goal', component: GoalFormScreen },
  Guidance: { title: 'Guidance', component: GuidanceScreen },
};
