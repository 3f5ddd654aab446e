import type { ScreensFor } from '../shell/navigation';
import { EvidenceScreen } from './EvidenceScreen';
import { InsightsScreen } from './InsightsScreen';
import type { InsightRoutes } from './routes';

export const insightScreens: ScreensFor<InsightRoutes> = {
  Insights: { title: 'All insights', getComponent: () => InsightsScreen },
  Insight: { title: 'The evidence', getComponent: () => EvidenceScreen },
};
