import type { ScreensFor } from '../shell/navigation';
import { MetricDetailScreen } from './MetricDetailScreen';
import { ReadingFormScreen } from './ReadingFormScreen';
import type { MetricRoutes } from './routes';

export const metricScreens: ScreensFor<MetricRoutes> = {
  MetricDetail: { title: 'Readings', getComponent: () => MetricDetailScreen },
  ReadingForm: { title: 'Reading', getComponent: () => ReadingFormScreen },
};
