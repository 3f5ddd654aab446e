import { GuidanceScreen } from '../guidance/GuidanceScreen';
import type { ScreensFor } from '../shell/navigation';
import { GoalDetailScreen } from './GoalDetailScreen';
import { GoalFormScreen } from './GoalFormScreen';
import { GoalsScreen } from './GoalsScreen';
import type { GoalRoutes } from './routes';

export const goalScreens: ScreensFor<GoalRoutes> = {
  Goals: { title: 'Goals', getComponent: () => GoalsScreen },
  GoalDetail: { title: 'Goal', getComponent: () => GoalDetailScreen },
  GoalForm: { title: 'Goal', getComponent: () => GoalFormScreen },
  Guidance: { title: 'Guidance', getComponent: () => GuidanceScreen },
};
