import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';
import type { CorePorts } from '../../services/account/corePorts';
import type { DoctorPorts } from '../../services/doctor/ports';
import { expoReportPrinter } from './expoReportPrinter';

const AWAKE_TAG = 'rest-timer';

export const doctorPorts = ({ reportError }: CorePorts): DoctorPorts => ({
  reportPrinter: expoReportPrinter,
  restAids: {
    keepScreenOn() {
      activateKeepAwakeAsync(AWAKE_TAG).catch(reportError);
      return () => void deactivateKeepAwake(AWAKE_TAG).catch(reportError);
    },
    vibrate: () => Vibration.vibrate(),
  },
});
