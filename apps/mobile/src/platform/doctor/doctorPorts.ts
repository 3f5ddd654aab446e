import { Vibration } from 'react-native';
import type { CorePorts } from '../../services/account/corePorts';
import type { DoctorPorts } from '../../services/doctor/ports';
import { acquireWakeLock } from '../core/wakeLock';
import { expoReportPrinter } from './expoReportPrinter';

export const createDoctorPorts = ({ reportError }: CorePorts): DoctorPorts => ({
  reportPrinter: expoReportPrinter,
  restAids: {
    keepScreenOn: () => acquireWakeLock('rest-timer', reportError),
    vibrate: () => Vibration.vibrate(),
  },
});
