import type { ScreensFor } from '../shell/navigation';
import { HomeWeekFormScreen } from './HomeWeekFormScreen';
import { HomeWeekScreen } from './HomeWeekScreen';
import { MarkerFormScreen } from './MarkerFormScreen';
import { ReportScreen } from './ReportScreen';
import type { DoctorRoutes } from './routes';
import { SittingScreen } from './SittingScreen';

export const doctorScreens: ScreensFor<DoctorRoutes> = {
  HomeWeek: { title: 'Blood pressure week', component: HomeWeekScreen },
  HomeWeekForm: { title: 'Plan your week', component: HomeWeekFormScreen },
  HomeSitting: { title: 'Readings', component: SittingScreen },
  MarkerForm: { title: 'Marker', component: MarkerFormScreen },
  Report: { title: 'Report for your doctor', component: ReportScreen },
};
