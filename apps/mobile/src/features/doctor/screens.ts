import type { ScreensFor } from '../shell/navigation';
import { ReportScreen } from './ReportScreen';
import type { DoctorRoutes } from './routes';

export const doctorScreens: ScreensFor<DoctorRoutes> = {
  Report: { title: 'Report', component: ReportScreen },
};
