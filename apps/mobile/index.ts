import { startApp } from './src/app/startApp';
import { activityPorts } from './src/platform/activities/activityPorts';
import { corePorts } from './src/platform/core/corePorts';
import { createDevicePorts } from './src/platform/devices/devicePorts';
import { createDoctorPorts } from './src/platform/doctor/doctorPorts';
import { notificationPorts } from './src/platform/notifications/notificationPorts';
import { syncPorts } from './src/platform/sync/syncPorts';
import { createTransferPorts } from './src/platform/transfer/transferPorts';

// Ports are made before any view, because background tasks must be defined while the bundle loads.
const core = corePorts();

startApp({
  ...core,
  ...syncPorts(),
  ...createDevicePorts(core),
  ...activityPorts(core),
  ...notificationPorts(core),
  ...createDoctorPorts(core),
  ...createTransferPorts(core),
});
