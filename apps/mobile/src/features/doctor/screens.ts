import type { ScreensFor } from '../shell/navigation';
import { HomeWeekFormScreen } from './HomeWeekFormScreen';
import { HomeWeekScreen } from './HomeWeekScreen';
import { MarkerFormScreen } from './MarkerFormScreen';
import { ReportScreen } from './ReportScreen';
import type { DoctorRoutes } from './routes';
import { SittingScreen } from './SittingScreen';

export const doctorScreens: ScreensFor<DoctorRoutes> = {
  HomeWeek: { title: 'Blood pressure week', getComponent: () => HomeWeekScreen },
  HomeWeekForm: { title: 'Plan your week', getComponent: () => HomeWeekFormScreen },
  HomeSitting: { title: 'Readings', getComponent: () => SittingScreen },
  MarkerForm: { title: 'Marker', getComponent: () => MarkerFormScreen },
  Report: { title: 'Report for your doctor', getComponent: () => ReportScreen },
};
